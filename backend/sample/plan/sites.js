const site = (tags, extras) => (at, name, moreTags) => ({ at, tags: { ...tags, name, ...moreTags }, ...extras });

// A site settles on the best ground near its planned place: the highest for a peak, level and dry for a house.
const peak = site({ natural: "peak" }, { ground: "highest", hasEle: true });
const pass = crossing => site({ natural: "saddle", mountain_pass: "yes" }, { crossing, hasEle: true });
const [northSouthPass, eastWestPass] = [pass([0, 1]), pass([1, 0])];
const hut = site({ tourism: "alpine_hut" }, { ground: "level", hasEle: true, houses: 1 });
const bivouac = site({ tourism: "wilderness_hut" }, { ground: "level", hasEle: true });
const alm = site({ amenity: "restaurant" }, { ground: "level", houses: 4, clearingM: 260 });
const farm = site({ place: "farm" }, { ground: "level", houses: 5, clearingM: 240 });
const village = (radiusM, place = "village") => site({ place }, { ground: "level", radiusM, clearingM: radiusM * 1.5 });
const station = at => ({ at, tags: { aerialway: "station" }, ground: "level", houses: 1, clearingM: 120 });
const unnamed = at => ({ at });
const shore = at => ({ at, ground: "level" });

const bilingual = (de, it) => [`${de} - ${it}`, { "name:de": de, "name:it": it }];

/** Every place that a way leads to, at [km east, km south]. */
export const SITES = {
  orlen: village(520)([7.5, 3.08], "St. Orlen", { population: "1240" }),
  velmach: village(480)([10.25, 1.55], "Velmach", { population: "1830" }),
  zirmau: village(300)([8.7, 6.9], ...bilingual("Zirmau", "Pradalba")),
  hintervelm: village(200, "hamlet")([4.1, 2.6], "Hintervelm"),
  seeblick: village(130, "hamlet")([6.05, 4.5], "Am Smaragd"),

  sonnhof: farm([6.3, 2.7], "Sonnleithöfe"),
  eggerhof: farm([8.9, 3.3], "Quendelhof"),
  hochhof: farm([8.5, 1.9], "Hochvelm"),
  auhof: farm([11.4, 1.8], "Erlachhof"),
  waldhof: farm([5.2, 3.3], "Waldeben"),
  kaser: farm([7.6, 4.4], "Birkhahnkaser"),
  jochalm: alm([2.2, 3.0], "Arnikaalm"),
  sonnalm: alm([6.0, 1.9], "Dohlenalm"),
  seealm: alm([4.6, 5.85], "Bärwurzalm"),
  zirmalm: alm([8.3, 8.4], ...bilingual("Zirmauer Alm", "Malga Pradalba")),
  urfallalm: alm([11.1, 5.3], "Urfallalm"),

  fernerhuette: hut([4.1, 7.75], "Velmfernerhütte"),
  steinbockhuette: hut([2.0, 5.95], "Orlener Hütte"),
  murmelhuette: hut([5.95, 8.3], "Murmelseehaus"),
  urfallhuette: hut([11.2, 7.3], "Urfallhütte"),
  biwak: bivouac([3.45, 9.95], "Firnbiwak"),

  velmspitze: peak([1.9, 10.2], "Großer Velmer"),
  firnkogel: peak([4.4, 9.9], "Äußerer Firnzahn"),
  eiskopf: peak([1.1, 9], "Eisdohlenkopf"),
  dreiferner: peak([0.4, 7.7], "Nebelhut"),
  wildhorn: peak([1.7, 7.6], "Wildes Velmhorn"),
  turm: peak([4.6, 8.5], "Falkenzinne"),
  cirmal: peak([7, 10.2], ...bilingual("Zirmspitz", "Cima Pradalba")),
  murmelkopf: peak([6.9, 8.5], "Murmelkopf"),
  orlenspitze: peak([6.9, 6.3], "Orlenspitze"),
  kanzel: peak([7, 5.1], "Seekanzel"),
  oedkar: peak([9.7, 10.1], "Ödvelmspitze"),
  ueberschall: peak([11.6, 8.9], "Übelwand"),
  quarz: peak([10.1, 8.1], "Quarzkogel"),
  gamsleit: peak([9.8, 5.5], "Lärchegger"),
  steinbock: peak([1.5, 4.8], "Steinbockwarte"),
  tuermchen: peak([3.8, 4.3], "Ybenstein"),
  rauhkopf: peak([1.4, 1.4], "Raufußkopf"),
  dohlenstein: peak([4.6, 0.9], "Dohlenwand"),
  sonnkogel: peak([6.4, 1.2], "Sonnleitkogel"),

  arnikajoch: northSouthPass([2.7, 4.5], "Arnikajoch"),
  murmelscharte: eastWestPass([7, 7.4], "Murmelscharte"),
  urfalljoch: eastWestPass([10.1, 6.8], "Urfalljoch"),
  zirmjoch: northSouthPass([8.3, 10.7], ...bilingual("Zirmauer Joch", "Passo Pradalba")),
  schmugglerscharte: northSouthPass([10.7, 9.6], "Schmugglerscharte"),
  nordjoch: northSouthPass([3, 1], "Raufußsattel"),

  talstation: station([7.95, 3.45]),
  mittelstation: station([9.2, 4.2]),
  bergstation: station([9.65, 5.15]),
  liftfuss: station([8.55, 5.6]),

  talausgang: unnamed([12.2, 0.55]),
  westufer: shore([5.3, 4.65]),
  ostufer: shore([5.7, 5.05]),
  hochwald: unnamed([7.5, 1.6]),
  ostwald: unnamed([9.9, 3.2]),
  zufluss: shore([5.05, 5.4]),
  abfluss: shore([5.85, 4.25]),
  gletschertor: unnamed([3.85, 7.3]),
  firnbecken: unnamed([2.6, 9.0]),
  kanzelfuss: unnamed([6.7, 4.85]),
  zinnenfuss: unnamed([5.1, 8.2]),
  zinnenkante: unnamed([4.85, 8.6]),
  dohlenfuss: unnamed([4.9, 1.35]),
  dohlenplatte: unnamed([4.5, 1.15]),
  ybenfuss: unnamed([3.75, 4.75]),
  uebelfuss: unnamed([11.3, 8.1]),
  orlenkante: unnamed([7.2, 6.35]),
};

/** Ground where wildlife is left alone in winter. */
export const WILDLIFE_ZONE = { at: [7.65, 5.5], radiusM: 450, name: "Wildruhezone Birkhahnwald" };
