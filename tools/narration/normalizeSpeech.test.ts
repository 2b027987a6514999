import {SpeechTextError} from './compileSpeech';
import {normalizeSpeech} from './normalizeSpeech';

test.each([
  ['0', 'zero'],
  ['11', 'unsprezece'],
  ['12', 'doisprezece'],
  ['16', 'șaisprezece'],
  ['21', 'douăzeci și unu'],
  ['60', 'șaizeci'],
  ['100', 'o sută'],
  ['212', 'două sute doisprezece'],
  ['1001', 'o mie unu'],
  ['1918', 'o mie nouă sute optsprezece'],
  ['2 000', 'două mii'],
  ['10 000', 'zece mii'],
  ['12 000', 'douăsprezece mii'],
  ['21 000', 'douăzeci și una de mii'],
  ['100 000', 'o sută de mii'],
  ['102 000', 'o sută două mii'],
  ['999 999', 'nouă sute nouăzeci și nouă de mii nouă sute nouăzeci și nouă'],
  ['1 000 000', 'un milion'],
  ['007', 'zero zero șapte'],
  ['Sună la 112!', 'Sună la unu unu doi!'],
  ['100 + 12 = 112', 'o sută plus doisprezece egal o sută doisprezece'],
])('spells the number %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  [
    '1 fată, 1 băiat, 2 fete, 12 mere',
    'o fată, un băiat, două fete, douăsprezece mere',
  ],
  ['1 măr', 'un măr'],
  ['12 băieți', 'doisprezece băieți'],
  ['21 de fete', 'douăzeci și una de fete'],
  ['21 de băieți', 'douăzeci și unu de băieți'],
  ['21 de mere', 'douăzeci și unu de mere'],
  ['22 de mere', 'douăzeci și două de mere'],
  ['102 pagini', 'o sută două pagini'],
  ['2 zeci și 1 unitate', 'două zeci și o unitate'],
  ['de 2 ori mai mare', 'de două ori mai mare'],
  ['2 MERE', 'două mere'],
  ['5 zgâtii', 'cinci zgâtii'],
  ['11 zgâtii', 'unsprezece zgâtii'],
])('makes the numeral agree with its noun in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['cele 2 zgâtii', 'cele două zgâtii'],
  ['cu 2 mai multe', 'cu două mai multe'],
  ['1 dintre ele', 'una dintre ele'],
  ['2 din 4 părți', 'două din patru părți'],
  ['2 din cele 4 părți', 'două din cele patru părți'],
  ['din 2 în 2 ore', 'din două în două ore'],
  ['Ana are 5 mere. Mănâncă 2.', 'Ana are cinci mere. Mănâncă două.'],
  ['Ana are 5 pere și dă 1.', 'Ana are cinci pere și dă una.'],
  ['Sunt 5 vrăbii, iar 2 zboară.', 'Sunt cinci vrăbii, iar două zboară.'],
])('takes the gender from the context in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['2 ori 3', 'doi ori trei'],
  ['12 este par', 'doisprezece este par'],
  ['Numără din 2 în 2.', 'Numără din doi în doi.'],
  ['Cifra 1 poartă pălărie.', 'Cifra unu poartă pălărie.'],
  ['Numerele 3 și 12 diferă.', 'Numerele trei și doisprezece diferă.'],
  ['Ai 6 mere. Împarte la 2.', 'Ai șase mere. Împarte la doi.'],
  ['cu 1 mai mult', 'cu unu mai mult'],
  ['1, 2, ___, 4', 'unu, doi, … patru'],
  ['Compară: 12 ___ 21', 'Compară: doisprezece … douăzeci și unu'],
  ['În 1601 Mihai pleacă.', 'În o mie șase sute unu Mihai pleacă.'],
])('uses the counting form in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['7 × 8 = 56', 'șapte ori opt egal cincizeci și șase'],
  ['3 · 4', 'trei ori patru'],
  ['3 x 4', 'trei ori patru'],
  ['12 : 3', 'doisprezece împărțit la trei'],
  ['Calculează: 12 : 2.', 'Calculează: doisprezece împărțit la doi.'],
  ['13 : 4 = 3 rest 1', 'treisprezece împărțit la patru egal trei rest unu'],
  ['3 < 5', 'trei este mai mic decât cinci'],
  ['5 > 3', 'cinci este mai mare decât trei'],
  ['9 - 2', 'nouă minus doi'],
  ['9 – 2', 'nouă minus doi'],
  ['9−2', 'nouă minus doi'],
  ['9-2', 'nouă minus doi'],
  ['5 mere - 2 mere = 3 mere', 'cinci mere minus două mere egal trei mere'],
  ['a - b = 5', 'a minus be egal cinci'],
  [
    '2 × (3 + 4) = 14',
    'doi ori, deschid paranteza, trei plus patru, închid paranteza, egal paisprezece',
  ],
  [
    '[8 - (1 + 2)] : 5',
    'deschid paranteza pătrată, opt minus, deschid paranteza, unu plus doi, închid paranteza, închid paranteza pătrată, împărțit la cinci',
  ],
])('reads the operation %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['3 + ? = 5', 'trei plus cât egal cinci'],
  ['? - 2 = 5', 'cât minus doi egal cinci'],
  ['3 + 4 = ?', 'trei plus patru egal cât?'],
  ['1 m = ? cm', 'un metru egal câți centimetri'],
  ['2, 4, ?, 8', 'doi, patru, cât, opt'],
  ['3 ? 5', 'trei … cinci'],
  ['3 + ___ = 5', 'trei plus … egal cinci'],
  ['2 kg = ___ g', 'două kilograme egal … grame'],
  ['___/8', '… supra opt'],
  ['Cât fac 3 + 4?', 'Cât fac trei plus patru?'],
])('reads the unknown in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['1/2', 'o doime'],
  ['3/4', 'trei pătrimi'],
  ['2/3', 'două treimi'],
  ['5/6', 'cinci șesimi'],
  ['1/7', 'o șeptime'],
  ['12/10', 'douăsprezece zecimi'],
  ['25/100', 'douăzeci și cinci de sutimi'],
  ['5/12', 'cinci supra doisprezece'],
  ['1/2 kg', 'o doime de kilogram'],
])('reads the fraction %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['2 l, 20 cm, 50%', 'doi litri, douăzeci de centimetri, cincizeci la sută'],
  ['1 h', 'o oră'],
  ['2 t', 'două tone'],
  ['12 min', 'douăsprezece minute'],
  ['20 de m', 'douăzeci de metri'],
  ['101 km', 'o sută unu kilometri'],
  ['1 000 g', 'o mie de grame'],
  ['22 °C', 'douăzeci și două de grade Celsius'],
  ['-5 °C', 'minus cinci grade Celsius'],
  ['4 cm²', 'patru centimetri pătrați'],
  ['2%', 'doi la sută'],
  [
    '1 leu, 19 lei, 20 lei, 100 de lei',
    'un leu, nouăsprezece lei, douăzeci de lei, o sută de lei',
  ],
  ['cm', 'centimetri'],
  ['un kg', 'un kilogram'],
  ['Câți m are?', 'Câți metri are?'],
])('reads the unit in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  [
    'clasa a IV-a, Carol I, secolul al XIX-lea',
    'clasa a patra, Carol Întâi, secolul al nouăsprezecelea',
  ],
  ['clasa I', 'clasa întâi'],
  ['persoana a II-a', 'persoana a doua'],
  ['clasa a V-a', 'clasa a cincea'],
  [
    'a 12-a, a 20-a, a 21-a, a 100-a',
    'a douăsprezecea, a douăzecea, a douăzeci și una, a o suta',
  ],
  ['al 2-lea, al 8-lea, al XX-lea', 'al doilea, al optulea, al douăzecilea'],
  ['Carol II', 'Carol al doilea'],
  ['secolul V', 'secolul cinci'],
  ['clasele I-IV', 'clasele întâi până la a patra'],
  ['secolele XIV–XV', 'secolele paisprezece până la cincisprezece'],
  ['XIV', 'paisprezece'],
  ['MCMXVIII', 'o mie nouă sute optsprezece'],
  ['numărul roman LI', 'numărul roman cincizeci și unu'],
])('reads the ordinal or Roman numeral in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['1 Decembrie', 'întâi Decembrie'],
  ['2 martie', 'doi martie'],
  ['pe 1 mai mergem', 'pe întâi mai mergem'],
  ['01.12.1918', 'întâi decembrie o mie nouă sute optsprezece'],
  ['ora 2, 8:30', 'ora două, opt și treizeci'],
  ['La ora 1 mâncăm.', 'La ora unu mâncăm.'],
  ['Este 2 și jumătate.', 'Este două și jumătate.'],
  ['12:00', 'douăsprezece fix'],
  ['7:05', 'șapte și cinci'],
  [
    '1914–1918',
    'o mie nouă sute paisprezece până la o mie nouă sute optsprezece',
  ],
  ['între 101–102', 'între o sută unu și o sută doi'],
  ['2–3 ore', 'două până la trei ore'],
  [
    '82–44 î.Hr.',
    'optzeci și doi până la patruzeci și patru înainte de Hristos.',
  ],
])('reads the date, time or range %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['Litera B', 'Litera be'],
  ['m, Â, î, W', 'em, î din a, î din i, dublu ve'],
  ['X', 'ics'],
  ['Mm', 'em'],
  ['O fată', 'o fată'],
  ['MAMA ARE MERE.', 'mama are mere.'],
  ['MI', 'mi'],
  ['I-a dat.', 'I-a dat.'],
  ['B3', 'be trei'],
  ['AB', 'a be'],
  ['segmentele AC și CD', 'segmentele a ce și ce de'],
  ['CD = 5 cm', 'ce de egal cinci centimetri'],
  ['Pătratul NU e rotund.', 'Pătratul nu e rotund.'],
  ['Brrr!', 'brî!'],
  ['c___ine', 'cî … ine'],
])('reads the letters in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['106 d.Hr., în Dacia', 'o sută șase după Hristos, în Dacia'],
  ['mere etc. Apoi pere', 'mere etcetera. Apoi pere'],
  [
    'Sf. Andrei, Sf. Maria, Sf. Toma',
    'Sfântul Andrei, Sfânta Maria, Sfântul Toma',
  ],
  ['nr. 2', 'numărul doi'],
  ['Lacul e sec.', 'Lacul e sec.'],
])('expands the abbreviation in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['Spune „mama”!', 'Spune mama!'],
  ['— Vii? — Da.', 'Vii? Da.'],
  ['- Vin - spuse el.', 'Vin, spuse el.'],
  ['Dunărea (un fluviu) curge.', 'Dunărea, un fluviu, curge.'],
  ['A fost odată...', 'a fost odată…'],
  ['Ana are ___.', 'Ana are …'],
  ['Cum?!', 'Cum?'],
  ['sufixul -tor', 'sufixul tor'],
])('keeps only the spoken punctuation of %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['?', 'semnul întrebării'],
  [',', 'virgulă'],
  ['.', 'punct'],
  [':', 'două puncte'],
  ['<', 'mai mic decât'],
  ['-', 'minus'],
  ['—', 'linia de dialog'],
  ['( )', 'paranteze rotunde'],
  ['Pune „!” la final.', 'Pune semnul exclamării la final.'],
  ['Semnul ? încheie întrebarea.', 'Semnul întrebării încheie întrebarea.'],
  ['Alegi <, > sau =?', 'Alegi mai mic decât, mai mare decât sau egal?'],
  ['Pui + sau -?', 'Pui plus sau minus?'],
])('names the symbol in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['<sound:M>, <sound:Ș>, <sound:X>, <sound:K>', 'mî, șî, csî, cî'],
  ['<sound:A>, <sound:Â>, <sound:chi>', 'a, î, chi'],
  ['2 <letter:m>', 'doi em'],
  ['<letter:XIV>', 'ics i ve'],
  ['<syllables:MA-MA>', 'ma, ma,'],
  ['Spune <syllables:a-ri-pă>.', 'Spune a, ri, pă.'],
  ['<say:XIV|paisprezece>', 'paisprezece'],
  ['<say:>|mai mare>', 'mai mare'],
  ['<say:„”|ghilimele>', 'ghilimele'],
  ['<say:2|două> zgâtii', 'două zgâtii'],
  ['<say:20|douăzeci> cm', 'douăzeci de centimetri'],
  ['Vii<say:?|>', 'Vii'],
])('applies the mark in %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['<en:I’m 7.>', "I'm seven."],
  ['<en:21 CATS>', 'twenty-one cats'],
  ['<en:the 3rd>', 'the third'],
  ['<en:7:00, 7:05, 7:30>', "seven o'clock, seven oh five, seven thirty"],
  ['<en:Mr. Brown>', 'mister Brown'],
  ['<en:I have a ___.>', 'I have a …'],
])('reads the English text %s', (text, expected) => {
  expect(normalizeSpeech(text)).toBe(expected);
});

test.each([
  ['2 zgâtii', /"zgâtii".*content\/nouns\/.*<say:2/],
  ['21 de zgâtii', /"zgâtii"/],
  ['Un an are 12 ___.', /gender of 12/],
  ['Sunt 6 mere și 3 copii. Iau câte 2.', /could be read as/],
  ['3 @ 4', /symbol "@"/],
  ['12 ÷ 3', /symbol "÷"/],
  ['12:3', /"12:3" has no reading/],
  ['2,5', /"2,5" has no reading/],
  ['10.000', /"10.000" has no reading/],
  ['100 200 300', /exceeds/],
  ['40.13.2020', /not a date/],
  ['<fr:bonjour>', /Unknown mark/],
  ['<en:hello', /not closed/],
  ['<en:>', /empty/],
  ['<say:XIV>', /shown\|spoken/],
  ['<sound:3>', /digits/],
  ['<en:50%>', /no English reading/],
])('rejects %s', (text, expectedMessage) => {
  expect(() => normalizeSpeech(text)).toThrow(SpeechTextError);
  expect(() => normalizeSpeech(text)).toThrow(expectedMessage);
});
