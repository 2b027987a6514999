declare module '@svg-maps/romania' {
  const map: {
    viewBox: string;
    locations: {id: string; name: string; path: string}[];
  };
  export default map;
}
