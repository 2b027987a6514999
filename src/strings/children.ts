import {commonStrings, formatCount, getCountNoun} from './common';

export const childStrings = {
  listenAgain: 'Ascultă din nou',
  raiseVolume: 'Dă sunetul mai tare',
  formatListenTo: (title: string): string => `Ascultă: ${title}`,
  formatListenToAssistant: (name: string): string => `Vorbește cu ${name}`,
  formatLessonProgress: (completedCount: number, lessonCount: number): string =>
    `${completedCount} din ${formatCount(lessonCount, 'lecție', 'lecții')}`,
};

export const homeStrings = {
  switchProfile: 'Schimbă profilul',
  mySubjects: 'Materiile mele',
  subjects: 'Materii',
  otherGrades: 'Alte clase',
  start: 'Începe',
  continue: 'Continuă',
  allCompletedTitle: 'Ai toate stelele!',
  allCompletedMessage: 'Poți repeta orice lecție îți place.',
  formatGreeting: (name: string): string => `Bună, ${name}!`,
};

export const subjectStrings = {
  understood: 'Am înțeles',
  lockedTitle: 'Lecția este încuiată',
  formatOpenLesson: (title: string, starCount: number): string =>
    `${title}, ${commonStrings.formatStars(starCount)}`,
  formatLockedLesson: (title: string): string => `${title}, încuiată`,
};

export const introStrings = {
  start: 'Începe',
  nextCard: 'Mai departe',
  formatCardPosition: (position: number, count: number): string =>
    `Pagina ${position} din ${count}`,
};

export const playerStrings = {
  exit: 'Ieși din lecție',
  stay: 'Rămân',
  leave: 'Ies',
  check: 'Verifică',
  done: 'Gata',
  continue: 'Mai departe',
  retry: 'Încă o dată',
  understood: 'Am înțeles',
  openPassage: 'Citește textul',
  passageTitle: 'Textul lecției',
  listenToPassage: 'Ascultă textul',
  closePassage: 'Înapoi la exercițiu',
  formatProgress: (position: number, count: number): string =>
    `Exercițiul ${position} din ${count}`,
};

export const resultStrings = {
  title: 'Lecție terminată!',
  zeroStarTitle: 'Mai exersăm puțin!',
  newBest: 'Record nou!',
  score: 'scor',
  xp: 'XP',
  nextLesson: 'Lecția următoare',
  repeat: 'Repetă',
  home: 'Acasă',
  practice: 'Exersează greșelile',
  formatStreakCaption: (count: number): string =>
    `${getCountNoun(count, 'zi', 'zile')} la rând`,
};

export const statusStrings = {
  lessonUnreadableTitle: 'Lecția nu se deschide',
  lessonUnreadableMessage:
    'Hai să alegem alta. Stelele tale sunt în siguranță.',
  contentUnreadableTitle: 'Lecțiile nu se deschid',
  contentUnreadableMessage:
    'Încercați din nou. Dacă nu merge, actualizați aplicația. Dezinstalarea șterge progresul.',
  storageUnreadableTitle: 'Progresul nu poate fi citit',
  storageUnreadableMessage:
    'Nu s-a șters nimic. Încercați din nou sau reporniți dispozitivul.',
  newerVersionTitle: 'Actualizați aplicația',
  newerVersionMessage:
    'Progresul a fost salvat de o versiune mai nouă a aplicației. Este în siguranță și se va deschide după actualizare.',
  unexpectedErrorTitle: 'Hopa, ne-am împiedicat!',
  unexpectedErrorMessage:
    'Stelele tale sunt în siguranță. Hai să pornim din nou.',
};
