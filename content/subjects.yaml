romanian: {title: Română, icon: open_book, hue: pink}
math: {title: Matematică, icon: abacus, hue: blue}
english: {title: Engleză, icon: flag_united_kingdom, hue: violet}
science: {title: Științe, icon: microscope, hue: teal}
history: {title: Istorie, icon: fortress, hue: orange}
geography: {title: Geografie, icon: globe_showing_europe_africa, hue: green}
civics: {title: Educație civică, icon: handshake, hue: red}
personalDevelopment: {title: Eu și ceilalți, icon: seedling, hue: green}
visualArts: {title: Arte vizuale, icon: artist_palette, hue: orange}
music: {title: Muzică, icon: violin, hue: yellow}
physicalEducation: {title: Sport, icon: soccer_ball, hue: red}
religion: {title: Religie, icon: dove, hue: teal}
