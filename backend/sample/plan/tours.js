// `via` names sites.

/** On foot, easiest first, with the SAC grade of the paths that each adds to the network. */
export const WALKS = [
  { name: "Smaragdsee-Runde", grade: 1, ref: "1", via: "seeblick ostufer zufluss westufer abfluss seeblick" },
  { name: "Arnikaalm von Hintervelm", grade: 1, ref: "2", via: "hintervelm jochalm" },
  { name: "Höfeweg St. Orlen", grade: 1, ref: "3", via: "sonnhof orlen eggerhof velmach" },
  { name: "Gletschertor des Velmferners", grade: 2, ref: "10", via: "seeblick seealm gletschertor fernerhuette" },
  { name: "Sonnleitkogel", grade: 2, ref: "12", via: "orlen sonnhof sonnalm sonnkogel" },
  { name: "Zirmauer Joch - Passo Pradalba", grade: 2, ref: "14", via: "zirmau zirmalm zirmjoch" },
  { name: "Raufußsattel", grade: 2, ref: "15", via: "hintervelm nordjoch" },
  { name: "Urfallhütte", grade: 2, ref: "16", via: "velmach urfallalm urfallhuette" },
  { name: "3-Almen-Weg", grade: 2, ref: "18", via: "jochalm arnikajoch seealm ostufer seeblick sonnhof sonnalm" },
  {
    name: "Velmtaler Höhenweg",
    stages: [
      {
        name: "Velmtaler Höhenweg Etappe 1",
        grade: 2,
        ref: "901",
        via: "hintervelm jochalm arnikajoch steinbockhuette",
      },
      { name: "Velmtaler Höhenweg Etappe 2", grade: 2, ref: "901", via: "steinbockhuette seealm murmelhuette" },
      { name: "Velmtaler Höhenweg Etappe 3", grade: 3, ref: "901", via: "murmelhuette murmelscharte zirmau" },
    ],
  },
  { name: "Lärchegger Panoramaweg", grade: 3, ref: "21", via: "mittelstation bergstation gamsleit urfalljoch zirmau" },
  { name: "Jochweg zur Urfallhütte", grade: 3, ref: "22", via: "zirmau urfalljoch urfallhuette" },
  { name: "Orlenspitze", grade: 4, ref: "31", via: "zirmau murmelscharte orlenspitze" },
  { name: "Steinbockwarte", grade: 4, ref: "32", via: "steinbockhuette steinbock" },
  { name: "Alter Schmugglerpfad", grade: null, via: "schmugglerscharte oedkar" },
  { name: "Großer Velmer", grade: 5, via: "fernerhuette firnbecken velmspitze" },
  { name: "Äußerer Firnzahn", grade: 5, via: "fernerhuette biwak firnkogel" },
  { name: "Nebelhut-Überschreitung", grade: 6, via: "steinbockhuette dreiferner eiskopf firnbecken fernerhuette" },
];

const ferrata = scale => ({ highway: "via_ferrata", ...(scale && { via_ferrata_scale: scale }) });
const climb = grade => ({ climbing: "route", sport: "climbing", "climbing:grade:uiaa": grade });

export const ROCK_ROUTES = [
  { name: "Kanzel-Klettersteig", tags: ferrata("2"), via: "kanzelfuss kanzel" },
  { name: "Falkenzinnen-Klettersteig", tags: ferrata("4"), via: "zinnenfuss turm" },
  { name: "Dohlenwand-Klettersteig", tags: ferrata("3+"), via: "dohlenfuss dohlenstein" },
  { name: "Übelwand-Eisenweg", tags: ferrata("5"), via: "uebelfuss ueberschall" },
  { name: "Ybenstein-Steig", tags: ferrata(null), via: "ybenfuss tuermchen" },
  { name: "Chamäleonkante", tags: climb("4+"), via: "zinnenkante turm" },
  { name: "Xaverpfeiler", tags: climb("6-"), via: "orlenkante orlenspitze" },
  { name: "12 Seillängen Sonne", tags: climb("5"), via: "dohlenplatte dohlenstein" },
];

const onSnow = (type, difficulty) => ({ "piste:type": type, "piste:difficulty": difficulty });
const freeride = difficulty => ({ ...onSnow("downhill", difficulty), "piste:grooming": "backcountry" });

export const SNOW_ROUTES = [
  { name: "Ödvelmspitze", tags: onSnow("skitour", "advanced"), via: "zirmau zirmalm oedkar" },
  { name: "Murmelkopf", tags: onSnow("skitour", "intermediate"), via: "seeblick seealm murmelhuette murmelkopf" },
  { name: "Wildes Velmhorn", tags: onSnow("skitour", "expert"), via: "seealm gletschertor wildhorn" },
  { name: "Im Arnikakar", tags: onSnow("skitour", "easy"), via: "hintervelm jochalm arnikajoch" },
  { name: "Eisdohlenkopf", tags: onSnow("skitour", "advanced"), via: "fernerhuette firnbecken eiskopf" },
  { name: "Pulverrinne", tags: freeride("advanced"), via: "gamsleit urfallalm" },
  { name: "Quarzkogel-Westflanke", tags: freeride("expert"), via: "quarz zirmalm" },
  { name: "Bärwurz-Schneeschuhweg", tags: onSnow("hike", "easy"), via: "seeblick westufer seealm" },
  { name: "Tannen-Rodelbahn", tags: onSnow("sled", "easy"), via: "urfallalm velmach" },
];

/** What some tours say about themselves. */
export const DESCRIPTIONS = {
  "Smaragdsee-Runde": "An easy walk round the invented valley's lake.",
  "Velmtaler Höhenweg": "Three days from hut to hut, over two passes of the invented valley.",
  "Großer Velmer": "Over the Velmferner to the invented valley's highest summit.",
};
