export const durationsMs = {
  press: 80,
  fade: 200,
  shake: 300,
  flip: 320,
} as const;

export const springs = {
  settle: {damping: 20, stiffness: 260, mass: 1},
  bounce: {damping: 11, stiffness: 220, mass: 1},
} as const;
