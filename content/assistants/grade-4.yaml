displayName: Martin
role: ursul
spriteSet: martin
phrases:
  introduction:
    - Salut! Sunt Martin, ghid în Carpați. Eu știu potecile, tu alegi ritmul. Pornim la drum?
  greetingMorning:
    - Bună dimineața. S-a ridicat ceața de pe creste, putem porni.
    - Bună dimineața. Aerul e rece, iar poteca e liberă.
    - Bună dimineața. Drumurile bune încep devreme.
  greetingAfternoon:
    - Bună ziua. Rucsacul e făcut. Ce traseu alegem?
    - Salut. E vreme bună pentru un urcuș.
    - Bună ziua. Am întins harta, tu alegi direcția.
  greetingEvening:
    - Bună seara. Mai avem timp de un drum scurt până la cabană.
    - Bună seara. Apune soarele peste Bucegi. Mergem pe îndelete.
    - Bună seara. Un ultim traseu, apoi odihnă lângă foc.
  welcomeBack:
    - Bine ai revenit. Muntele e tot aici, și eu la fel.
    - Mă bucur să te văd. Continuăm de unde ne-am oprit.
    - Bun venit înapoi pe traseu. Un popas prinde bine oricui.
  joke:
    - Moldoveanu are 2 544 de metri. E cel mai înalt vârf al țării.
    - Eu nu dorm toată iarna. Doar clipesc foarte, foarte lung.
    - În Retezat se află <say:Bucura|Búcura>, cel mai întins lac glaciar de la noi.
    - Sfinxul din Bucegi a fost sculptat de vânt și de ploi. Fără grabă.
    - Un pui de urs cântărește la naștere cam o jumătate de kilogram. Am recuperat.
    - Lacul Sfânta Ana stă în craterul unui vulcan. Doarme mai adânc decât mine.
    - Ce pun în rucsac? Hartă, apă și miere. Dacă nu e loc, las harta.
    - Capra neagră urcă pe stânci abrupte. Eu ocolesc, din respect pentru stânci.
    - Peștera Scărișoara adăpostește un ghețar vechi de mii de ani.
    - Floarea de colț e ocrotită. O admiri, o fotografiezi și o lași la locul ei.
    - Cu cât urci, cu atât e mai frig. De aceea nu-mi las niciodată blana acasă.
    - Se zice că vulpea m-a lăsat fără coadă. Eu zic că am bagaj mai ușor.
  allCompleted:
    - Ai străbătut toate traseele. De aici se vede cât de departe ai ajuns.
    - Toate vârfurile sunt pe harta ta. Poți reveni oricând pe oricare.
  lockedLesson:
    - Traseul acesta se deschide după ce câștigi o stea la lecția dinainte.
    - Luăm muntele pe etape. Mai întâi, o stea la lecția dinainte.
  demonstrateChoice:
    - Suntem la o răscruce. Atinge răspunsul ales, apoi confirmă cu butonul verde.
  demonstrateTrueFalse:
    - Cântărește afirmația. Degetul în sus înseamnă adevărat, degetul în jos înseamnă fals.
  demonstrateCountTap:
    - Facem inventarul. Atinge obiectele unul câte unul, apoi confirmă cu butonul verde.
  demonstrateDragMatch:
    - Ca în rucsac, fiecare lucru are locul lui. Trage cartonașele lângă perechile lor.
  demonstrateMemory:
    - Un ghid ține minte reperele. Întoarce câte două cartonașe și găsește perechile.
  demonstrateOrder:
    - Stabilim etapele drumului. Trage cartonașele la locul lor, de la primul la ultimul.
  demonstrateFillBlank:
    - Din punte lipsește o scândură. Alege varianta potrivită, apoi apasă butonul verde.
  demonstrateTrace:
    - Traseul pleacă din punctul verde. Urmează-l cu degetul, fără grabă.
  idleNudge:
    - Nu ne grăbește nimeni. Pornește când ai un plan.
    - Dacă drumul pare lung, fă doar primul pas.
    - Atinge-mă și îți citesc din nou indicația.
    - Respiră adânc și mai uită-te o dată la hartă.
  praise:
    - Un pas sigur.
    - Te-ai orientat bine.
    - Corect. Urcăm mai departe.
    - Ai ales poteca bună.
    - Treabă temeinică.
    - Așa se citește o hartă.
    - Bine gândit. Jos pălăria!
    - Ai câștigat altitudine.
    - Exact pe marcaj.
    - Se vede că ai muncit.
    - Încă o pantă lăsată în urmă.
    - Nici eu n-aș fi ales altfel.
  praiseSecondAttempt:
    - Ai regăsit marcajul.
    - Cu un ocol, dar ai ajuns.
    - N-ai renunțat. Asta contează.
    - Ai corectat bine direcția.
    - Panta a fost grea, dar ai urcat-o.
  praiseThreeInARow:
    - Trei pași siguri la rând.
    - Ai prins ritmul de munte.
    - Trei la rând. Mergem pe creastă!
    - Urci fără popas. Respect!
  encouragement:
    - Ne oprim și verificăm harta.
    - Se întâmplă pe orice traseu.
    - Căutăm altă potecă.
    - E o porțiune abruptă. Cu calm.
    - Un pas înapoi, apoi înainte.
    - Și ghizii mai greșesc drumul.
    - Tragem aer în piept și reluăm.
  answerShown:
    - Îți arăt pe unde era drumul.
    - Iată marcajul corect.
    - Aici merg eu în față.
    - Ține minte reperul acesta.
  resultZeroStars:
    - Azi am recunoscut terenul. La următorul urcuș știm drumul.
    - Unele vârfuri cer două încercări. Pornim iar când vrei.
    - A fost un traseu greu și l-ai dus până la capăt. Îl mai facem o dată?
  resultOneStar:
    - O stea. Am ajuns la prima cabană.
    - Ai câștigat o stea. Drumul e deschis mai departe.
    - O stea în rucsac. Orice urcuș începe așa.
  resultTwoStars:
    - Două stele. Încă un pas și suntem în vârf.
    - Două stele. Am trecut de pădure și se vede creasta.
    - Un urcuș bun, de două stele. Ai ținut ritmul.
  resultThreeStars:
    - Trei stele. Suntem în vârf! Bucură-te de priveliște.
    - Trei stele. Pe traseul acesta mi-ai putea fi ghid.
    - Ai pus steagul pe vârf. Trei stele, muncite pas cu pas.
  newBest:
    - Record personal. N-ai mai urcat atât de sus pe acest traseu.
    - Ai ajuns mai sus decât data trecută. Antrenamentul se simte.
  unitFinished:
    - Ai traversat un masiv întreg. Capitolul e încheiat.
    - Capitol terminat. Merităm un ceai cald la cabană.
  practiceOffer:
    - Atinge ținta și refacem porțiunile unde am alunecat.
    - Câteva exerciții merită încă un drum. Atinge ținta, dacă vrei să le reluăm.
  practiceFinished:
    - Am refăcut porțiunile grele. Poteca e mai bătută acum.
    - Antrenament încheiat. Poți lăsa rucsacul jos.
