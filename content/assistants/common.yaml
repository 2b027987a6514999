namedLines:
  trueFalseQuestion: Adevărat sau fals?
  trueOption: Adevărat
  falseOption: Fals
  exitQuestion: Ieși din lecție?
  exitWarning: Data viitoare o luăm de la început.
  exitInstruction: Ca să rămâi, apasă butonul verde. Ca să ieși, apasă ușa.
  startInstruction: Apasă butonul mare de jos și începem.
  nextCardInstruction: Apasă săgeata de jos.
  continueInstruction: Apasă butonul mare de jos și mergem mai departe.
  retryInstruction: Apasă butonul mare de jos și mai încearcă o dată.
  homeInstruction: Apasă butonul mare, roz, ca să începi o lecție.
  subjectInstruction: Alege o lecție.
  pickerInstruction: Cine învață azi? Atinge cartonașul tău.
  gradeBrowserInstruction: Alege o clasă, ca să-i vezi lecțiile.
  nextLessonInstruction: Pentru lecția următoare, apasă butonul verde.
  repeatInstruction: Ca să joci din nou, apasă butonul verde.
  homeButtonInstruction: Ca să mergi acasă, apasă căsuța.
  lessonUnreadable: Lecția aceasta nu se deschide acum. Hai să alegem alta.
  rateSample: Așa voi vorbi. Mă înțelegi bine?
  longStreak: Înveți în fiecare zi, de foarte mult timp. Felicitări!
streakLines:
  - Azi ai învățat ceva nou. Ce zi frumoasă!
  - Ai învățat 2 zile la rând.
  - Ai învățat 3 zile la rând.
  - Ai învățat 4 zile la rând.
  - Ai învățat 5 zile la rând.
  - Ai învățat 6 zile la rând.
  - Ai învățat 7 zile la rând. O săptămână întreagă!
  - Ai învățat 8 zile la rând.
  - Ai învățat 9 zile la rând.
  - Ai învățat 10 zile la rând.
  - Ai învățat 11 zile la rând.
  - Ai învățat 12 zile la rând.
  - Ai învățat 13 zile la rând.
  - Ai învățat 14 zile la rând. Două săptămâni întregi!
  - Ai învățat 15 zile la rând.
  - Ai învățat 16 zile la rând.
  - Ai învățat 17 zile la rând.
  - Ai învățat 18 zile la rând.
  - Ai învățat 19 zile la rând.
  - Ai învățat 20 de zile la rând.
  - Ai învățat 21 de zile la rând. Trei săptămâni întregi!
  - Ai învățat 22 de zile la rând.
  - Ai învățat 23 de zile la rând.
  - Ai învățat 24 de zile la rând.
  - Ai învățat 25 de zile la rând.
  - Ai învățat 26 de zile la rând.
  - Ai învățat 27 de zile la rând.
  - Ai învățat 28 de zile la rând.
  - Ai învățat 29 de zile la rând.
  - Ai învățat 30 de zile la rând. Cam cât o lună!
  - Ai învățat 31 de zile la rând.
  - Ai învățat 32 de zile la rând.
  - Ai învățat 33 de zile la rând.
  - Ai învățat 34 de zile la rând.
  - Ai învățat 35 de zile la rând.
  - Ai învățat 36 de zile la rând.
  - Ai învățat 37 de zile la rând.
  - Ai învățat 38 de zile la rând.
  - Ai învățat 39 de zile la rând.
  - Ai învățat 40 de zile la rând.
  - Ai învățat 41 de zile la rând.
  - Ai învățat 42 de zile la rând.
  - Ai învățat 43 de zile la rând.
  - Ai învățat 44 de zile la rând.
  - Ai învățat 45 de zile la rând.
  - Ai învățat 46 de zile la rând.
  - Ai învățat 47 de zile la rând.
  - Ai învățat 48 de zile la rând.
  - Ai învățat 49 de zile la rând.
  - Ai învățat 50 de zile la rând. O jumătate de sută!
  - Ai învățat 51 de zile la rând.
  - Ai învățat 52 de zile la rând.
  - Ai învățat 53 de zile la rând.
  - Ai învățat 54 de zile la rând.
  - Ai învățat 55 de zile la rând.
  - Ai învățat 56 de zile la rând.
  - Ai învățat 57 de zile la rând.
  - Ai învățat 58 de zile la rând.
  - Ai învățat 59 de zile la rând.
  - Ai învățat 60 de zile la rând.
  - Ai învățat 61 de zile la rând.
  - Ai învățat 62 de zile la rând.
  - Ai învățat 63 de zile la rând.
  - Ai învățat 64 de zile la rând.
  - Ai învățat 65 de zile la rând.
  - Ai învățat 66 de zile la rând.
  - Ai învățat 67 de zile la rând.
  - Ai învățat 68 de zile la rând.
  - Ai învățat 69 de zile la rând.
  - Ai învățat 70 de zile la rând.
  - Ai învățat 71 de zile la rând.
  - Ai învățat 72 de zile la rând.
  - Ai învățat 73 de zile la rând.
  - Ai învățat 74 de zile la rând.
  - Ai învățat 75 de zile la rând.
  - Ai învățat 76 de zile la rând.
  - Ai învățat 77 de zile la rând.
  - Ai învățat 78 de zile la rând.
  - Ai învățat 79 de zile la rând.
  - Ai învățat 80 de zile la rând.
  - Ai învățat 81 de zile la rând.
  - Ai învățat 82 de zile la rând.
  - Ai învățat 83 de zile la rând.
  - Ai învățat 84 de zile la rând.
  - Ai învățat 85 de zile la rând.
  - Ai învățat 86 de zile la rând.
  - Ai învățat 87 de zile la rând.
  - Ai învățat 88 de zile la rând.
  - Ai învățat 89 de zile la rând.
  - Ai învățat 90 de zile la rând.
  - Ai învățat 91 de zile la rând.
  - Ai învățat 92 de zile la rând.
  - Ai învățat 93 de zile la rând.
  - Ai învățat 94 de zile la rând.
  - Ai învățat 95 de zile la rând.
  - Ai învățat 96 de zile la rând.
  - Ai învățat 97 de zile la rând.
  - Ai învățat 98 de zile la rând.
  - Ai învățat 99 de zile la rând.
  - Ai învățat 100 de zile la rând. Ce sărbătoare!
