/** Returns the zero-based index of the distribution that models a full-context label. */
type DecisionTree = (label: string) => number;

/** A leaf is the index of a distribution. */
type TreeNode = number | {question: RegExp; no: TreeNode; yes: TreeNode};

function convertGlobToRegExpSource(glob: string): string {
  const escaped = glob
    .replace(/[$^+|.()[\]{}\\]/g, '\\$&')
    .replaceAll('?', '.');
  return `^${escaped}$`.replace(/^\^\*|\*\$$/g, '').replaceAll('*', '.*');
}

function parseQuestions(text: string): Map<string, RegExp> {
  return new Map(
    [...text.matchAll(/^QS (\S+) \{ "(.*)" \}/gm)].map(([, name, globs]) => [
      name,
      new RegExp(globs.split('","').map(convertGlobToRegExpSource).join('|')),
    ]),
  );
}

/** Each row is `id question noChild yesChild`; a child is a row id or a quoted leaf name. */
function parseTree(text: string, questions: Map<string, RegExp>): TreeNode {
  const rows = new Map(
    [...text.matchAll(/^ *(-?\d+) +(\S+) +(\S+) +(\S+)/gm)].map(
      ([, id, ...columns]) => [id, columns],
    ),
  );
  function parseNode(reference: string): TreeNode {
    const leafNumber = /_(\d+)"$/.exec(reference)?.[1];
    if (leafNumber) {
      return Number(leafNumber) - 1;
    }
    const [questionName, no, yes] = rows.get(reference) ?? [];
    const question = questions.get(questionName);
    if (!question) {
      throw new Error(`Decision tree node ${reference} has no valid question.`);
    }
    return {question, no: parseNode(no), yes: parseNode(yes)};
  }
  return parseNode('0');
}

function findLeaf(root: TreeNode, label: string): number {
  let node = root;
  while (typeof node !== 'number') {
    node = node.question.test(label) ? node.yes : node.no;
  }
  return node;
}

/** Parses a tree section of an HTS voice file into one tree per state. */
export function parseDecisionTrees(text: string): DecisionTree[] {
  const [questionText, ...treeTexts] = text.split(/^\{\*\}\[\d+\]$/m);
  const questions = parseQuestions(questionText);
  return treeTexts
    .map(treeText => parseTree(treeText, questions))
    .map(root => (label: string) => findLeaf(root, label));
}
