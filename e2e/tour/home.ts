export const ways = {
  Home: [],
};
