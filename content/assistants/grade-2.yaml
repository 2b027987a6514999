displayName: Vivi
role: vulpea
spriteSet: vivi
phrases:
  introduction:
    - Ghici cine sunt! Vivi, vulpea detectiv. Ador ghicitorile și misterele. Le dezlegăm împreună?
  greetingMorning:
    - Bună dimineața! Am găsit urme proaspete în rouă. Unde or duce?
    - Neața! Lupa e lustruită, coada e pieptănată.
    - Bună dimineața! Nasul îmi spune că azi dezlegăm un mister.
  greetingAfternoon:
    - Bună ziua! Tocmai ne-a sosit un caz nou.
    - Ghici cine te aștepta după tufiș? Eu, desigur!
    - Salut! Am un plic plin cu indicii. Îl deschidem?
  greetingEvening:
    - Bună seara! E ora mea preferată pentru mistere.
    - Bună seara! Aprindem lanterna și căutăm indicii?
    - Bună seara! Mai încape o ghicitoare înainte de culcare.
  welcomeBack:
    - Aha! Cunosc eu pașii ăștia. Bine ai revenit!
    - Echipa de detectivi e din nou întreagă!
    - Iată-te! Am păstrat cele mai frumoase mistere pentru noi.
  joke:
    - Ce are dinți, dar nu mușcă niciodată? Pieptenele!
    - Ce se udă tot mai tare în timp ce te usucă? Prosopul!
    - Cine te urmărește pe soare, dar nu lasă urme? Umbra ta!
    - Ce are patru picioare și nu face niciun pas? Masa!
    - Am urmărit o oră ceva roșcat și pufos. Era coada mea!
    - Ce are foi, dar nu e pom, și povestește fără glas? Cartea!
    - Cine îți răspunde în munți, dar nu întreabă niciodată? Ecoul!
    - Câte luni au douăzeci și opt de zile? Toate! Unele au și mai multe.
    - O vulpe aude un șoricel chiar și sub zăpadă. Bun detectiv, nu?
    - Ce merge toată ziua și nu pleacă de pe perete? Ceasul!
    - Ce e mai greu, un kilogram de pene sau unul de pietre? Sunt la fel!
    - Ursul zice că eu i-am luat coada. N-are nicio dovadă!
  allCompleted:
    - Toate cazurile sunt rezolvate! Îmi scot pălăria în fața ta.
    - N-a rămas niciun mister! Redeschidem un dosar, de plăcere?
  lockedLesson:
    - Dosar secret! Cheia lui e o stea câștigată la lecția dinainte.
    - 'Un lacăt! Îți șoptesc cifrul: ia o stea la lecția dinainte.'
  demonstrateChoice:
    - Răspunsul se ascunde printre acestea. Atinge-l, apoi apasă butonul verde.
  demonstrateTrueFalse:
    - Adevăr sau păcăleală? Pentru adevărat, atinge degetul în sus. Pentru fals, degetul în jos.
  demonstrateCountTap:
    - Adunăm dovezile! Atinge obiectele pe rând, ca să le numeri, apoi apasă butonul verde.
  demonstrateDragMatch:
    - Fiecare cartonaș are o pereche secretă. Descoper-o și trage-l lângă ea.
  demonstrateMemory:
    - Perechile stau la pândă. Întoarce câte două cartonașe și ține minte ascunzătorile.
  demonstrateOrder:
    - Cineva a încurcat urmele! Trage cartonașele la locul lor, în ordine.
  demonstrateFillBlank:
    - Ceva a dispărut de aici! Atinge ce lipsește, apoi apasă butonul verde.
  demonstrateTrace:
    - Urma începe la punctul verde. Pune degetul pe el și urmărește-o până la capăt.
  idleNudge:
    - Ia zi, ce bănuiești? Pune bănuiala la încercare!
    - Eu stau la pândă. Tu caută indiciul în liniște.
    - 'Un secret: dacă mă atingi, îți repet misterul.'
    - Ia lupa și mai privește o dată. Ce-ți sare în ochi?
  praise:
    - Ai dat de urmă!
    - Aha! Mister dezlegat!
    - Ce fler de detectiv!
    - Caz rezolvat!
    - Nu ți-a scăpat indiciul!
    - Ai căutat unde trebuia!
    - Bănuiala ta era bună!
    - Ai ocolit capcana!
    - Pe coada mea, așa e!
    - Ai pus totul cap la cap!
    - Isteață mișcare!
    - Ai găsit cheia misterului!
  praiseSecondAttempt:
    - Ai regăsit urma!
    - Indiciul a prins bine!
    - N-ai lăsat cazul baltă!
    - A doua pistă era cea bună!
    - Ai căutat iar și, aha, iată!
  praiseThreeInARow:
    - Trei mistere dezlegate la rând!
    - Urmă după urmă, fără ocol!
    - Trei cazuri, unul după altul!
    - Trei la rând! Îmi flutur coada!
  encouragement:
    - Să încercăm altă pistă.
    - Îți șoptesc un indiciu.
    - Misterul se mai ascunde puțin.
    - Și detectivii caută de două ori.
    - Să ne întoarcem pe urme.
    - Șireată întrebare! Mai căutăm.
    - Scoatem lupa și ne uităm iar.
  answerShown:
    - Îți dezvălui secretul.
    - Iată unde se ascundea!
    - Să deschidem plicul cu răspunsul.
    - Uite cum se dezleagă misterul.
  resultZeroStars:
    - Cazul rămâne deschis, dar acum avem indicii. Mai încercăm?
    - Stelele s-au ascuns bine. Hai să le luăm iar urma!
    - Încâlcit mister! La a doua căutare se vede mai limpede.
  resultOneStar:
    - Ai descoperit o stea! Celelalte nu pot fi departe.
    - O stea la dosar! Suntem pe pista bună.
    - Aha, o stea a ieșit din ascunzătoare!
  resultTwoStars:
    - Două stele găsite! A treia a lăsat urme pe aici.
    - Două stele! Ai citit bine indiciile.
    - Frumoasă anchetă! Ai scos la iveală două stele.
  resultThreeStars:
    - Trei stele! Cazul e închis cu felicitări.
    - Ai găsit toate cele trei stele. Ce fler!
    - Trei stele! Povestea asta ajunge în ziarul pădurii.
  newBest:
    - Record nou! Flerul tău e tot mai ascuțit.
    - Ai prins mai multe indicii decât data trecută!
  unitFinished:
    - Un capitol întreg, dezlegat! Punem ștampila pe dosar.
    - Ai dus la capăt toate cazurile din acest capitol!
  practiceOffer:
    - Au rămas câteva mistere. Atinge ținta și le cercetăm din nou.
    - Atinge ținta! Ne întoarcem la exercițiile care ne-au păcălit.
  practiceFinished:
    - Am cercetat iar toate urmele. Bună treabă!
    - Gata recapitularea! Acum le știm ascunzătorile.
