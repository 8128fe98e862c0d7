// The lie of the land. A vertex is [km east, km south, metres high], from the sample's north-west corner.

/** Valley floors from head to mouth, and the half width of their level ground. */
export const VALLEYS = [
  { floorM: 200, line: "2 9.4 3120, 2.9 8.5 2780, 3.6 7.6 2420" },
  { floorM: 160, line: "3.5 9.3 3010, 2.9 8.5 2780" },
  { floorM: 60, line: "1.2 8.3 3020, 2.9 8.5 2780" },
  { floorM: 40, line: "3.6 7.6 2420, 4.1 6.8 2050, 4.7 5.9 1680, 5.1 5.3 1505" },
  { floorM: 190, line: "5.1 5.3 1505, 5.9 4.4 1495" },
  { floorM: 30, line: "5.9 4.4 1495, 6.6 3.7 1280" },
  {
    name: "Velmtal",
    stream: "Velm",
    floorM: 260,
    line: "6.6 3.7 1280, 7.6 3.2 1200, 9 2.5 1100, 10.4 1.6 1010, 12.6 0.6 930",
  },
  {
    name: "Zirmauer Tal",
    stream: "Zirmbach",
    floorM: 110,
    line: "8.2 9.8 2350, 8.4 8.5 1980, 8.6 7 1690, 8.3 5.2 1480, 7.8 3.2 1190",
  },
  {
    name: "Arnikatal",
    stream: "Arnikabach",
    floorM: 100,
    line: "0.7 3.5 2250, 2.2 3.1 1800, 4 2.7 1520, 5.5 2.9 1400, 6.6 3.7 1280",
  },
  {
    name: "Urfalltal",
    stream: "Urfallbach",
    floorM: 30,
    line: "11.3 7.4 2300, 11.2 5.8 1900, 11 4 1500, 10.6 1.6 1000",
  },
  { stream: "Murmelbach", floorM: 50, line: "5.8 9.2 2520, 5.7 7.6 2130, 4.7 5.9 1680" },
  { name: "Steinbockkar", stream: "Steinbockbach", floorM: 50, line: "1.3 6.3 2480, 3 5.8 2100, 4.7 5.9 1680" },
  { floorM: 0, line: "0 -1.2 1600, 6 -1.5 1200" },
  { floorM: 0, line: "1 13 2200, 7 13 2000, 12.8 12 1800" },
  { floorM: 0, line: "-1.6 5 1900, -1.2 11 2200" },
];

/** Crests. */
export const RIDGES = [
  "0.4 7.7 3150, 1.1 9 3390, 1.9 10.2 3540, 3.3 10 3170, 4.4 9.9 3420, 5.7 10.4 2980, 7 10.2 3250",
  "7 10.2 3250, 8.3 10.7 2740, 9.7 10.1 3130, 10.7 9.6 2800, 11.6 8.9 2990, 12.5 7.4 2700, 12.5 5 2450, 12.2 3.2 1900",
  "4.4 9.9 3420, 4.5 9.2 3080, 4.6 8.5 3020, 4.8 7.4 2400",
  "7 10.2 3250, 7 9.3 2900, 6.9 8.5 2930, 7 7.4 2480, 6.9 6.3 2620, 7 5.45 2040, 7 5.1 2150, 7.1 4.4 1650",
  "9.7 10.1 3130, 9.9 9 2780, 10.1 8.1 2830, 10.1 6.8 2300, 9.8 5.5 2380, 9.5 4.4 1900, 9.5 3.4 1500",
  "0.4 7.7 3150, 1.7 7.6 3230, 2.9 6.9 2680",
  "0.4 7.7 3150, 0.2 6.6 2840, 0.3 5.5 2980, 1.5 4.8 2960, 2.7 4.5 2450, 3.8 4.3 2560, 4.8 3.9 1920",
  "0.3 5.5 2980, -0.5 3.8 2650, 0.1 2.1 2700, 1.4 1.4 2780, 3 1 2290, 4.6 0.9 2520, 5.5 1.1 2180",
  "5.5 1.1 2180, 6.4 1.2 2310, 7.9 0.8 1980, 9.4 -0.4 1800",
];

/** Ice and lakes lie along lines of [km east, km south], and reach `floorM` to each side. */
export const GLACIER = {
  name: "Velmferner",
  flows: [
    { floorM: 520, line: "1.8 9.5, 2.9 8.6" },
    { floorM: 420, line: "3.6 9.5, 2.9 8.6" },
    { floorM: 230, line: "1.1 8.3, 2.9 8.5, 3.35 7.95" },
    { floorM: 130, line: "3.35 7.95, 3.7 7.45" },
    { floorM: 260, line: "5.3 9.7, 5.8 9.5, 6.3 9.7" },
  ],
};

/** The slopes around the lifts, which are smoother than wild ground. */
export const SKI_SLOPES = [{ floorM: 350, line: "8.3 3.6, 9.2 4.2, 9.4 5, 8.9 5.4" }];

export const LAKES = [
  { name: "Smaragdsee", floorM: 190, line: "5.25 5.15, 5.6 4.9, 5.72 4.55" },
  { name: "Murmellacke", floorM: 70, line: "5.76 8.6, 5.75 8.5" },
];
