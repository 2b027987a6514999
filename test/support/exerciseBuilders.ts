/** Builders of compiled exercises whose items are plain labels. */

function createItem(label) {
  return {label, description: label, audioId: `audio-${label}`};
}

function createExercise(type, payload) {
  return {
    id: type,
    type,
    promptText: 'Întrebare',
    promptAudioId: 'audio-prompt',
    hintText: 'Indiciu',
    hintAudioId: 'audio-hint',
    answerLines: [],
    payload,
  };
}

function createPairs(labelPairs) {
  return labelPairs.map(([left, right]) => ({
    left: createItem(left),
    right: createItem(right),
  }));
}

/** The first label is the correct option. */
export function createChoice(labels = ['A', 'B', 'C'], overrides = {}) {
  return createExercise('choice', {
    options: labels.map(createItem),
    correctIndex: 0,
    ...overrides,
  });
}

/** The first label is the correct option. */
export function createFillBlank(sentence, labels) {
  return createExercise('fillBlank', {
    sentence,
    sentenceAudioId: 'audio-sentence',
    options: labels.map(createItem),
    correctIndex: 0,
  });
}

export function createTrueFalse(answer) {
  return createExercise('trueFalse', {answer});
}

export function createCountTap(count, displayedObjectCount) {
  return createExercise('countTap', {
    objectImageId: 'red_apple',
    objectDescription: 'măr',
    count,
    displayedObjectCount,
  });
}

export function createDragMatch(labelPairs) {
  return createExercise('dragMatch', {pairs: createPairs(labelPairs)});
}

export function createMemory(labelPairs) {
  return createExercise('memory', {pairs: createPairs(labelPairs)});
}

export function createOrder(labels) {
  return createExercise('order', {items: labels.map(createItem)});
}
