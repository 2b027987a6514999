displayName: Țopi
role: iepurașul
spriteSet: topi
phrases:
  introduction:
    - Hop-țop! Sunt Țopi, iepurașul. Caut litere, cifre și morcovi. Sari cu mine!
  greetingMorning:
    - Bună dimineața! Urechile sus, lăbuțele sus, pornim!
    - Neața! Am sărit din pat direct la lecții!
    - Bună dimineața! Am ronțăit un morcov și am chef de sărit!
  greetingAfternoon:
    - Salut, salut! Ți-am auzit pașii cu urechile mele lungi!
    - Bună ziua! Hop în stânga, țop în dreapta și gata de joacă!
    - Hei, salut! Nu mai pot sta locului. Începem?
  greetingEvening:
    - Bună seara! Mai am câteva salturi în lăbuțe!
    - Bună seara! O lecție, un morcov și țuști în culcuș!
    - Bună seara! Sărim în vârful lăbuțelor, să nu trezim găinile!
  welcomeBack:
    - Ura, ai venit! Fac trei tumbe de bucurie!
    - Bine ai revenit! Ți-am pus deoparte cel mai mare morcov!
    - Hop, iată-te! Lăbuțele mele abia așteptau!
  joke:
    - Știi care e litera mea preferată? M, de la morcov!
    - Am vrut să stau cuminte un minut. Am sărit peste el!
    - Dinții iepurilor cresc toată viața. De aceea ronțăi întruna!
    - Ce e portocaliu, stă în pământ și are moț verde? Prânzul meu!
    - Am mușcat din litera O. Hopa, acum e litera C!
    - Aveam cinci morcovi. I-am numărat cu dinții și acum am zero!
    - Cine poartă o sută de haine și niciun nasture? Varza!
    - De ce nu port căciulă? Nu-mi încap urechile în ea!
    - Cifra opt e un om de zăpadă fără nas. Morcovul l-am luat eu!
    - M-am întrecut cu broasca țestoasă. Mai bine nu întreba cum a fost!
    - Pot să întorc o ureche în față și una în spate. Tu poți?
    - Ce sport îmi place? Șotronul! Hop, hop și iar hop!
  allCompleted:
    - Ai sărit prin toate lecțiile! Facem petrecere cu morcovi!
    - Toate lecțiile sunt gata! Alege una și mai dăm o tură!
  lockedLesson:
    - Hopa, un gard! Câștigă o stea la lecția dinainte și sărim peste el!
    - Frână, lăbuțe! Întâi ne trebuie o stea la lecția dinainte.
  demonstrateChoice:
    - Două salturi! Hop, atingi un răspuns. Țop, apeși butonul verde!
  demonstrateTrueFalse:
    - Ciulește urechile! Dacă e adevărat, atinge degetul în sus. Dacă e fals, degetul în jos!
  demonstrateCountTap:
    - Numărăm din salt în salt! Atinge pe rând obiectele, apoi hop pe butonul verde!
  demonstrateDragMatch:
    - Prinde un cartonaș cu degetul și trage-l, țuști, lângă perechea lui!
  demonstrateMemory:
    - Hop, întorci un cartonaș! Țop, încă unul! Ține-le minte și prinde perechile!
  demonstrateOrder:
    - Toată lumea la rând, ca morcovii pe strat! Trage fiecare cartonaș la locul lui!
  demonstrateFillBlank:
    - Hopa, cineva a ronțăit de aici! Atinge ce lipsește, apoi butonul verde!
  demonstrateTrace:
    - Startul e la punctul verde! Pune degetul acolo și ține-te de drum, fără salturi!
  idleNudge:
    - Eu țopăi pe loc cât te gândești!
    - Ia-ți avânt și încearcă!
    - Urechile mele sunt ciulite. Tu ce zici?
    - Atinge-mă și, hop, îți spun încă o dată!
  praise:
    - Hop-țop, încă un salt!
    - Ura! Ai nimerit!
    - Ce salt grozav!
    - Bravo! Meriți un morcov!
    - Țuști! Drept la răspuns!
    - Bate lăbuța!
    - Corect! Fac o tumbă!
    - Ai ciulit bine urechile!
    - Ronț, ronț! Bun răspuns!
    - Sar până la nori! Bravo!
    - Ai lucrat cu spor!
    - Da, da, da! Îmi saltă codița!
  praiseSecondAttempt:
    - Al doilea salt a ieșit!
    - Ți-ai luat avânt și gata!
    - Nu te-ai lăsat! Ura!
    - Hop, acum ai prins răspunsul!
    - Ai tras iar și a ieșit morcovul!
  praiseThreeInARow:
    - Hop, hop, hop! Trei la rând!
    - Triplu salt! Ura!
    - Trei morcovi în coș!
    - Ce șir de salturi! Ține-o așa!
  encouragement:
    - Hopa! Mai sărim o dată!
    - Ne luăm iar avânt!
    - Și eu mai cad în iarbă!
    - Scuturăm lăbuțele și reluăm!
    - Urechile sus! Vine un ajutor!
    - Mai ai un salt. Curaj!
    - Un morcov mai îndărătnic! Hai iar!
  answerShown:
    - Hop, iată răspunsul!
    - Sar eu primul, ca să-ți arăt!
    - Uite unde era morcovul!
    - Țuști! Scot răspunsul din tufă!
  resultZeroStars:
    - Asta a fost încălzirea! Mai sărim o dată?
    - Morcovii mari ies mai greu din pământ. Hai să tragem iar!
    - Ne tragem sufletul și, hop, încercăm din nou!
  resultOneStar:
    - Hop, ai prins o stea din zbor!
    - O stea în coșuleț! Am trecut gardul!
    - Prima stea e a ta! Țopăi de bucurie!
  resultTwoStars:
    - Hop și țop! Două stele!
    - Două stele, câte una pentru fiecare ureche!
    - Ce săritură! Ai ajuns la două stele!
  resultThreeStars:
    - Trei stele! Ai sărit până la cer!
    - Ura, trei stele! Morcovi pentru toată lumea!
    - Trei stele! Nu mă mai opresc din tumbe!
  newBest:
    - Record nou! E cel mai înalt salt al tău la lecția asta!
    - Ai sărit mai sus decât data trecută!
  unitFinished:
    - Un capitol întreg! Am cules tot stratul de morcovi!
    - Hop-țop, am ajuns la capătul capitolului!
  practiceOffer:
    - Sari pe țintă! Atinge-o și reluăm exercițiile mai grele!
    - Ne-au scăpat câțiva morcovi! Atinge ținta și ne întoarcem după ei!
  practiceFinished:
    - Gata antrenamentul! Acum sărim mai sprinten!
    - Ai exersat cu spor! Pauză de ronțăit!
