import {createWordSet} from './wordSet';

const FUNCTION_WORDS = `
  și sau ori dar iar însă ci nici deci că să ca căci dacă deși fiindcă deoarece
  cu la din dintre de pe în între până după pentru prin spre sub peste lângă fără
  către despre decât față înainte înaintea înapoi deasupra dedesubt printre
  nu da mai tot doar numai chiar încă deja apoi acum atunci aici acolo azi ieri
  mâine sus jos așa astfel adică exact mereu niciodată întotdeauna împreună
  deodată odată direct imediat rapid repede încet corect greșit separat unde
  când cum cât câte câți câtă care ce cine oare fiecare foarte prea aproape
  al ai ale lui ei ele el ea eu tu noi voi lor se își îl îi le ne vă te mă îmi îți
  un una unul niște cel cea cei cele acest acesta aceasta aceste acestea asta
  zero unu doi două trei patru cinci șase șapte opt nouă zece`;

const ARITHMETIC_WORDS = `
  plus minus egal rest supra împărțit înmulțit adunat scăzut mărit micșorat luat
  rotunjit scris repetat dublat inclusiv crescător descrescător par impar`;

const VERBS = `
  este sunt ești era erau fi fie fost are au am avem aveți avea aveau va vei vom
  vor ar face fac faci facem dă dau dai dăm vine vin urmează rămâne rămân devine
  devin înseamnă arată reprezintă indică stă stau încape încap intră apare apar
  lipsește lipsesc poate pot poți putem trebuie conține cuprinde seamănă începe
  încep ajunge ajung ajungi ajungem obții obținem obține rezultă primești
  primește primesc aduni adună adunăm adaugă adaugi adăugăm scade scazi scădem
  împarte împarți împărțim înmulțește înmulțești înmulțim numără numeri numărăm
  scrie scrii scriem citește citim pune pui punem ia iei luăm află afli aflăm
  caută alege spune spui zice treci trece trec trecem merge merg mergi mergem
  sari sar pleacă zboară cad cade ies iese coboară urcă crește cresc schimbă
  lasă ține ținem vezi vedem știi știm ocupă valorează costă ajută dorm`;

const NON_NOUNS = createWordSet(
  `${FUNCTION_WORDS} ${ARITHMETIC_WORDS} ${VERBS}`,
);

/** Matches a verb or preposition joined to a clitic: "s-au", "într-o", "adună-l". */
const CLITIC_PATTERN =
  /^(?:[cilmnsv]|[lnt]e|[mțș]i|nu|într|dintr|printr)-|-(?:[ilo]|le|ne|te|mi|ți)$/;

/** Whether the lower-case `word` is known not to be the noun of a numeral before it. */
export function isNonNoun(word: string): boolean {
  return word.length === 1 || NON_NOUNS.has(word) || CLITIC_PATTERN.test(word);
}
