import {format} from 'date-fns/format';
import {ro} from 'date-fns/locale/ro';
import {parseISO} from 'date-fns/parseISO';
import {getPreviousDate} from '../domain/calendarDate';
import type {Assistant} from '../domain/content/assistant';
import type {Grade} from '../domain/grade';
import type {Hue} from '../domain/hue';
import {MAXIMUM_PROFILE_COUNT, type ProfileOptions} from '../domain/profile';
import {
  MAXIMUM_NAME_LENGTH,
  type ProfileNameError,
} from '../domain/profileName';
import type {NarratorRate} from '../domain/settings';
import {formatCount, gradeNames} from './common';

export const shortGradeNames: Record<Grade, string> = {
  ...gradeNames,
  0: 'Pregătitoare',
};

export const welcomeStrings = {
  appName: 'Cubulici',
  tagline: 'Școala, ca o joacă',
  features: [
    {
      imageId: 'books',
      title: 'Lecții după programa școlară',
      detail: 'De la pregătitoare la clasa a IV-a',
    },
    {
      imageId: 'locked',
      title: 'Totul rămâne pe acest dispozitiv',
      detail: 'Fără cont, reclame sau urmărire',
    },
    {
      imageId: 'airplane',
      title: 'Merge și fără internet',
      detail: 'Acasă, în mașină sau la bunici',
    },
  ],
  createFirstProfile: 'Creează primul profil',
};

export const pickerStrings = {
  title: 'Cine învață azi?',
  parentArea: 'Zona părinților',
  newProfile: 'Profil nou',
  emptyHint: 'Roagă un adult să îți facă un profil.',
};

export const gradeBrowserStrings = {
  title: 'Alege clasa',
  ownGrade: 'Clasa ta',
  formatAssistant: ({role, displayName}: Assistant): string =>
    `cu ${role} ${displayName}`,
};

export const gateStrings = {
  title: 'Doar pentru adulți',
  instruction: 'Scrieți rezultatul ca să continuați.',
  wrongAnswer: 'Răspuns greșit. Iată altă înmulțire.',
  erase: 'Șterge ultima cifră',
  submit: 'Confirmă',
  lockReason: 'Trei răspunsuri au fost greșite.',
  formatAnswer: (digits: string): string =>
    digits === '' ? 'Răspuns necompletat' : `Răspuns: ${digits}`,
  formatRemainingAttempts: (count: number): string =>
    `Mai aveți ${formatCount(count, 'încercare', 'încercări')}`,
  formatLockTime: (seconds: number): string =>
    `Mai așteptați ${seconds}\u00a0s`,
};

const colorNames: Record<Hue, string> = {
  pink: 'Roz',
  teal: 'Turcoaz',
  blue: 'Albastru',
  green: 'Verde',
  yellow: 'Galben',
  orange: 'Portocaliu',
  violet: 'Violet',
  red: 'Roșu',
};

export const editorStrings = {
  createTitle: 'Profil nou',
  editTitle: 'Editează profilul',
  name: 'Numele copilului',
  namePlaceholder: 'Prenume sau alint',
  grade: 'Clasa',
  color: 'Culoarea',
  colorNames,
  narrator: 'Citește cu voce tare',
  save: 'Salvează',
  deleteProfile: 'Șterge profilul',
  deleteTitle: 'Ștergeți profilul?',
  confirmDelete: 'Șterge',
  cancelDelete: 'Păstrează',
  discardTitle: 'Ieșiți fără să salvați?',
  discardWarning: 'Modificările se vor pierde.',
  confirmDiscard: 'Ieși',
  cancelDiscard: 'Rămâi',
  formatDeleteWarning: (name: string): string =>
    `Tot progresul va fi șters definitiv: stelele, punctele XP și zilele la rând din profilul „${name}”.`,
  formatNameError: (error: ProfileNameError, name: string): string =>
    ({
      empty: 'Scrieți un nume cu cel puțin o literă sau o cifră.',
      tooLong: `Numele poate avea cel mult ${formatCount(
        MAXIMUM_NAME_LENGTH,
        'caracter',
        'caractere',
      )}.`,
      duplicate: `Există deja un profil „${name}”.`,
    }[error]),
};

function formatLastLesson(
  lastActiveDate: string | null,
  currentDate: string,
): string {
  switch (lastActiveDate) {
    case null:
      return 'Nicio lecție încă';
    case currentDate:
      return 'Ultima lecție: azi';
    case getPreviousDate(currentDate):
      return 'Ultima lecție: ieri';
    default:
      return `Ultima lecție: ${format(parseISO(lastActiveDate), 'd MMM yyyy', {
        locale: ro,
      })}`;
  }
}

const options: Record<keyof ProfileOptions, {label: string; detail: string}> = {
  allGrades: {
    label: 'Are acces la toate clasele',
    detail: 'Poate deschide și lecțiile altor clase.',
  },
  allLessonsOpen: {
    label: 'Toate lecțiile sunt deschise',
    detail: 'Util când arătați o lecție întregii clase.',
  },
  religionHidden: {
    label: 'Ascunde Religia',
    detail: 'La școală, este o materie opțională.',
  },
};

const rateNames: Record<NarratorRate, {value: string; name: string}> = {
  0.8: {value: '0,8×', name: 'Rar'},
  1: {value: '1×', name: 'Normal'},
  1.2: {value: '1,2×', name: 'Repede'},
};

export const parentAreaStrings = {
  title: 'Zona părinților',
  children: 'Copii',
  noProfiles: 'Adăugați un profil ca să urmăriți aici progresul copilului.',
  addProfile: 'Adaugă un profil',
  profileLimit: `Ați atins limita de ${MAXIMUM_PROFILE_COUNT} profiluri. Ștergeți unul ca să puteți adăuga altul.`,
  details: 'Progres și opțiuni',
  completion: 'Lecții parcurse',
  practice: 'De exersat',
  noPractice: 'Aici apar lecțiile terminate cu cele mai mici scoruri.',
  practiceUnreadable: 'Lista lecțiilor nu a putut fi citită.',
  optionsTitle: 'Opțiuni',
  options,
  reset: 'Resetează progresul',
  resetTitle: 'Resetați progresul?',
  confirmReset: 'Resetează',
  cancelReset: 'Păstrează',
  sound: 'Sunet',
  narratorRate: 'Viteza vocii',
  narratorRateHint: 'Atingeți o viteză ca să o ascultați.',
  rateNames,
  soundEffects: 'Efecte sonore',
  about: 'Despre aplicație',
  saveFailed: 'Progresul nu a putut fi salvat.',
  saveFailedAdvice:
    'Eliberați spațiu pe dispozitiv înainte să închideți aplicația.',
  damagedData: 'Unele date nu au putut fi citite.',
  dismissNotice: 'Am înțeles',
  newerData: 'Unele date provin dintr-o versiune mai nouă.',
  newerDataAdvice:
    'Actualizați aplicația. Până atunci, aceste date rămân neatinse, iar schimbările lor nu se salvează.',
  formatDamageDetail: (names: string[]): string =>
    names.length === 0
      ? 'Am păstrat o copie a lor pe dispozitiv. Verificați profilurile și setările.'
      : `Poate lipsi o parte din progres la: ${names.join(
          ', ',
        )}. Am păstrat o copie a datelor pe dispozitiv.`,
  formatLastLesson,
  formatDays: (count: number): string => formatCount(count, 'zi', 'zile'),
  formatEdit: (name: string): string => `Editează profilul ${name}`,
  formatDetails: (name: string): string => `Progres și opțiuni: ${name}`,
  formatScore: (score: number): string => `ultimul scor: ${score} din 100`,
  formatCompletedCount: (completedCount: number, lessonCount: number): string =>
    `${completedCount} din ${lessonCount}`,
  formatResetWarning: (name: string): string =>
    `Stelele, punctele XP și zilele la rând vor fi șterse definitiv. Profilul „${name}” rămâne.`,
};

export const aboutStrings = {
  title: 'Despre',
  formatVersion: (version: string): string => `Versiunea ${version}`,
  privacyTitle: 'Protecția datelor',
  privacy: [
    {
      title: 'Totul rămâne pe acest dispozitiv',
      text: 'Aplicația păstrează numele ales, clasa, culoarea, progresul și setările. Nu se conectează la internet și nu trimite nimănui aceste date.',
    },
    {
      title: 'Fără cont, reclame sau urmărire',
      text: 'Nu există cumpărături în aplicație, statistici de utilizare sau legături către alte pagini. Aplicația nu folosește camera, microfonul sau locația.',
    },
    {
      title: 'Dumneavoastră decideți',
      text: 'În Zona părinților puteți vedea, corecta sau șterge oricând datele fiecărui copil. În locul numelui puteți folosi un alint.',
    },
    {
      title: 'Dezinstalarea șterge progresul',
      text: 'Datele nu au o copie în altă parte. Dacă dezinstalați aplicația sau schimbați dispozitivul, profilurile și progresul se pierd.',
    },
  ],
  lessonsTitle: 'Lecțiile',
  lessons: [
    {
      title: 'Cum au fost scrise',
      text: 'Lecțiile urmăresc programa școlară din România. Au fost scrise și revizuite de un model de inteligență artificială. Nu au fost verificate de un cadru didactic și pot conține greșeli.',
    },
  ],
  creditsTitle: 'Mulțumiri și licențe',
  credits: [
    {
      title: 'Vocea în limba română',
      text: 'Vocea sintetică „Paul”, de Stefan Moisei, Zvonimir Stanecic și Paul Bogorin. Vocea și înregistrările create cu ea au licența CC BY-SA 4.0.',
    },
    {
      title: 'Vocea în limba engleză',
      text: 'Vocea sintetică CMU Arctic slt (HTS), de Carnegie Mellon University și HTS Working Group.',
    },
    {
      title: 'Imagini',
      text: 'Fluent Emoji, de Microsoft, licența MIT. Denumirile imaginilor provin din Unicode CLDR, licența Unicode.',
    },
    {
      title: 'Pictograme',
      text: 'Material Design Icons, de Pictogrammers, licența Apache 2.0.',
    },
    {
      title: 'Harta județelor',
      text: '@svg-maps/romania, de Popa Ioan Alexandru, după harta MapSVG, licența CC BY 4.0. Harta a fost recolorată.',
    },
    {
      title: 'Fonturi',
      text: 'Baloo 2, Quicksand și Andika, licența SIL Open Font License 1.1.',
    },
  ],
};
