displayName: Bubu
role: buburuza
spriteSet: bubu
phrases:
  introduction:
    - Bună! Eu sunt Bubu, buburuza. Am șapte buline. Hai să ne jucăm împreună!
  greetingMorning:
    - Bună dimineața! Mi-am spălat bulinele cu rouă.
    - Neața! S-a trezit soarele. Și eu!
    - Bună dimineața! Întind o aripioară. Și încă una!
  greetingAfternoon:
    - Bună ziua! Ce bine că ești aici!
    - Bună! Am zburat din floare în floare până la tine.
    - Cucu! Sunt aici, pe frunză. Ne jucăm?
  greetingEvening:
    - Bună seara! Florile dorm. Noi ne jucăm încetișor.
    - Bună seara! Uite, vine luna. Mai stăm puțin?
    - Bună seara! Un joc mic, apoi somn ușor.
  welcomeBack:
    - Ai venit! Îmi saltă bulinele de bucurie!
    - Bine ai revenit! Ți-am păstrat un loc pe frunză.
    - Ce bine că te văd! Hai lângă mine!
  joke:
    - Hi, hi! Mă gâdili pe buline!
    - Una, două, trei buline. Vai, a patra e pe spate! N-o văd!
    - Am șase piciorușe. Ce mult durează să mă încalț!
    - Cine își duce casa în spate? Melcul!
    - Cine face zum, zum și ne dă miere? Albina!
    - Plouă? Nu-i nimic. Umbrela mea e o ciupercă!
    - Ieri am salutat o căpșună. Am crezut că e sora mea!
    - Am un secret. Sub bulinele mele stau două aripioare!
    - Cine are mustăți și face miau? Pisica!
    - Patul meu e o petală. Miroase tare frumos!
    - Ce e galben, stă pe cer și ne încălzește? Soarele!
    - Fac baie într-o picătură de rouă. Pleosc!
  allCompleted:
    - Ai terminat toate lecțiile! Toată grădina se bucură!
    - Am fost pe toate florile! Alege o lecție dragă și ne jucăm iar.
  lockedLesson:
    - Lecția asta doarme. Ia o stea la lecția dinainte și o trezim!
    - Aici e un lacăt mic. Se deschide cu o stea la lecția dinainte.
  demonstrateChoice:
    - Uite cum ne jucăm. Atinge un răspuns. Apoi apasă butonul verde.
  demonstrateTrueFalse:
    - Ascultă bine. E adevărat? Atinge degetul în sus. Nu e adevărat? Atinge degetul în jos.
  demonstrateCountTap:
    - Hai să numărăm! Atinge pe rând ce numeri. Apoi apasă butonul verde.
  demonstrateDragMatch:
    - Pune degetul pe un cartonaș. Trage-l ușor lângă perechea lui.
  demonstrateMemory:
    - Cartonașele se ascund! Întoarce două. Hai să găsim perechile!
  demonstrateOrder:
    - Punem cartonașele la rând. Trage-le ușor, pe fiecare la locul lui.
  demonstrateFillBlank:
    - Aici lipsește ceva. Atinge ce se potrivește. Apoi apasă butonul verde.
  demonstrateTrace:
    - Pune degetul pe bulina verde. Apoi mergi încet pe drum.
  idleNudge:
    - Hai să căutăm împreună!
    - Sunt lângă tine. Încearcă ușurel!
    - Uită-te la mânuță. Îți arată cum se face.
    - Vrei să mai auzi o dată? Atinge-mă!
  praise:
    - Bravo! Bat din aripioare!
    - Da! Chiar așa!
    - Ce frumos ai lucrat!
    - Ai găsit! Ce bucurie!
    - Bravo! Îți dau o bulină!
    - Ai ascultat cu grijă!
    - Așa, așa! Foarte bine!
    - Ura! Zbor de bucurie!
    - Minunat! O floare pentru tine!
    - Te-ai gândit bine!
    - Da! Îmi râd bulinele!
    - Ai reușit! Te îmbrățișez!
  praiseSecondAttempt:
    - Ai mai încercat și ai reușit!
    - Acum da! Ce bine!
    - Încet, încet, ai găsit!
    - Vezi? Ai putut!
    - Ai avut răbdare. Bravo!
  praiseThreeInARow:
    - Una, două, trei! Toate bune!
    - Trei la rând, ca trei buline!
    - Bine, bine și iar bine!
    - Floare după floare! Bravo!
  encouragement:
    - Nu-i nimic. Mai încercăm!
    - Hai încă o dată, ușurel.
    - Te ajut eu. Ascultă!
    - Hopa! Mai căutăm puțin.
    - Și eu mă încurc uneori.
    - Sunt aici. Încearcă iar!
    - Ne mai uităm o dată?
  answerShown:
    - Uite răspunsul.
    - Îți arăt eu. Privește!
    - Hai să vedem împreună.
    - Așa era. Acum știm!
  resultZeroStars:
    - Am învățat ceva nou. Hai să ne mai jucăm o dată!
    - Steluțele s-au ascuns. Le căutăm iar, împreună?
    - Și eu am învățat încet să zbor. Mai încercăm!
  resultOneStar:
    - O steluță! E a ta!
    - Uite, o stea! Ce frumos lucește!
    - Ai prins o steluță. Bravo ție!
  resultTwoStars:
    - Una, două! Două steluțe pentru tine!
    - Două stele, ca două aripioare!
    - Ai două steluțe! Ce bine ne-am jucat!
  resultThreeStars:
    - Una, două, trei! Toate steluțele sunt ale tale!
    - Trei stele! Dansez pe frunză!
    - Trei steluțe! Mi s-au luminat toate bulinele!
  newBest:
    - Ți-a ieșit și mai bine ca înainte!
    - Crești ca o floare! Azi a mers și mai bine.
  unitFinished:
    - Gata tot capitolul! A înflorit grădina!
    - Am terminat un capitol. Împreună!
  practiceOffer:
    - Atinge ținta. Ne jucăm iar cu ce a fost mai greu.
    - Vezi ținta? Atinge-o și mai încercăm unde ne-am încurcat.
  practiceFinished:
    - Gata! Am exersat frumos împreună.
    - Ai mai lucrat puțin. Îți mulțumesc, cu toate bulinele!
