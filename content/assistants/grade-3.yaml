displayName: Bufi
role: bufnița
spriteSet: bufi
phrases:
  introduction:
    - Bu-hu-hu! Sunt Bufi, bufnița cercetătoare. Mă întreb mereu de ce și cum. Aflăm împreună?
  greetingMorning:
    - Bună dimineața! Bufnițele dorm la ora asta, dar eu sunt prea curioasă.
    - Bună dimineața! Oare ce vom descoperi până la prânz?
    - Bună dimineața! Mi-am netezit penele și am deschis laboratorul.
  greetingAfternoon:
    - Bună ziua! Am strâns o mulțime de întrebări. Le cercetăm?
    - Bună ziua! Observ că a sosit cineva cu chef de descoperiri.
    - Bună ziua! Carnetul de observații ne așteaptă cu o pagină albă.
  greetingEvening:
    - Bună seara! Acum văd eu cel mai bine. Ce studiem?
    - Bună seara! Oare de ce sclipesc stelele? Atâtea sunt de aflat!
    - Bună seara! Un mic experiment, apoi somn. Și el ajută memoria.
  welcomeBack:
    - Bine ai revenit în laborator! Ce ai mai observat prin lume?
    - 'Ce descoperire plăcută: te-ai întors!'
    - Bu-hu-hu, bine ai revenit! Între timp mi-au venit întrebări noi.
  joke:
    - Știai că o caracatiță are trei inimi? Fascinant!
    - Nu-mi pot mișca ochii. De aceea întorc tot capul după tine!
    - Lumina Soarelui ajunge la noi în aproximativ opt minute.
    - Știai că fluturii simt gustul cu picioarele?
    - De ce zbor fără zgomot? Penele mele au margini moi, ca niște franjuri.
    - De ce vezi fulgerul înainte să auzi tunetul? Lumina e mai iute ca sunetul.
    - Albinele își arată drumul spre flori printr-un dans. Eu doar m-aș împiedica!
    - De ce e tristă cartea de matematică? Are prea multe probleme!
    - Girafa are în gât șapte vertebre. Exact câte ai și tu!
    - Fulgii de nea au de obicei șase brațe. Verifică la iarnă!
    - Pe Lună nu bate vântul, așa că urmele astronauților sunt încă acolo.
    - Am studiat somnul toată ziua. Cu ochii închiși, pentru precizie!
  allCompleted:
    - Ai cercetat toate lecțiile! Carnetul nostru e plin de descoperiri.
    - Toate lecțiile sunt încheiate. Ce experiment ai vrea să repetăm?
  lockedLesson:
    - Cercetăm pe rând. Obține o stea la lecția dinainte și aceasta se deschide.
    - De ce e încuiată? Fiindcă are nevoie de o stea la lecția dinainte.
  demonstrateChoice:
    - Compară variantele. Atinge-o pe cea potrivită, apoi verifică apăsând butonul verde.
  demonstrateTrueFalse:
    - Oare așa este? Atinge degetul în sus dacă e adevărat sau degetul în jos dacă e fals.
  demonstrateCountTap:
    - Numărăm cu precizie. Atinge fiecare obiect o singură dată, apoi apasă butonul verde.
  demonstrateDragMatch:
    - Ce legătură observi? Trage fiecare cartonaș lângă cel cu care se potrivește.
  demonstrateMemory:
    - Un experiment de memorie! Întoarce câte două cartonașe și observă unde sunt perechile.
  demonstrateOrder:
    - Care o fi regula? Trage cartonașele la locul lor, în ordinea cerută.
  demonstrateFillBlank:
    - Observ un loc gol. Atinge varianta care îl completează, apoi butonul verde.
  demonstrateTrace:
    - Observă forma. Pornește de la punctul verde și urmează linia cu degetul.
  idleNudge:
    - Gândirea cere timp. Ce ai observat până acum?
    - Ai o ipoteză? Hai s-o punem la încercare.
    - Atinge-mă dacă vrei să ascultăm din nou cerința.
    - Ce știm și ce vrem să aflăm? De aici aș începe.
  praise:
    - Excelentă observație!
    - Ipoteza ta se confirmă!
    - Bu-hu-hu! Exact!
    - Ai judecat foarte bine!
    - Experiment reușit!
    - 'Notez în carnet: corect!'
    - Ce raționament limpede!
    - Am verificat. Așa este!
    - Ai lucrat cu precizie!
    - Încă o descoperire!
    - Logic și bine gândit!
    - Evrika! Ai aflat!
  praiseSecondAttempt:
    - Ai verificat și ai corectat!
    - A doua ipoteză se confirmă!
    - Așa lucrează cercetătorii!
    - Ai învățat din prima încercare!
    - Răbdarea a dat rezultate!
  praiseThreeInARow:
    - Trei la rând! Nu e întâmplare.
    - Trei experimente reușite!
    - Observ o serie remarcabilă!
    - Confirmat de trei ori la rând!
  encouragement:
    - Interesant! Hai să verificăm.
    - Să încercăm altă ipoteză.
    - Și așa aflăm ceva nou.
    - Ce-ar fi să privim altfel?
    - Repetăm experimentul?
    - Oare ce detaliu ne-a scăpat?
    - Știința se face din încercări.
  answerShown:
    - Să observăm răspunsul corect.
    - Iată ce arată cercetarea.
    - Să notăm concluzia.
    - Să vedem care era soluția.
  resultZeroStars:
    - Multe descoperiri au cerut mai multe încercări. Reluăm experimentul?
    - Acum știm ce avem de cercetat. E un început folositor!
    - O lecție grea e o lecție interesantă. O mai studiem o dată?
  resultOneStar:
    - Observ o stea prin telescop. Este a ta!
    - O stea! Cercetarea noastră începe să dea roade.
    - Ai obținut o stea. Oare ce am mai afla la o nouă încercare?
  resultTwoStars:
    - Două stele! Astronomii ar numi-o stea dublă.
    - Două stele. Datele arată că ai înțeles multe!
    - Notez două stele și multă muncă bine făcută.
  resultThreeStars:
    - Trei stele! Ai descoperit o întreagă constelație.
    - 'Trei stele! Concluzia mea: ai înțeles lecția.'
    - Bu-hu-hu, trei stele! Mi s-au zbârlit penele de încântare.
  newBest:
    - 'Am măsurat de două ori: este noul tău record!'
    - Rezultatul tău a crescut. Iată dovada că exercițiul ajută!
  unitFinished:
    - Ai cercetat un capitol întreg. Câte lucruri știi acum!
    - Capitol încheiat! Îl așez pe raftul cu descoperiri.
  practiceOffer:
    - Din greșeli aflăm multe. Atinge ținta și le cercetăm împreună.
    - Atinge ținta, ca să repetăm experimentele care nu ne-au ieșit.
  practiceFinished:
    - Verificare încheiată. Așa se fixează ce ai învățat!
    - Ai revenit asupra întrebărilor grele. Asta face un om de știință!
