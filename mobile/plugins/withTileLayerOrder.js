// react-native-maps forgets a UrlTile's zIndex on iOS when the template is applied after it, and React Native applies
// props in no fixed order. This has the template's setter pass the zIndex on, as the library's WMS tile does.
const { readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod } = require("expo/config-plugins");

const SOURCE = "ios/AirGoogleMaps/AIRGoogleMapUrlTile.m";
const NEW_LAYER = /^.*_tileLayer = \[GMSURLTileLayer .*\n/m;
const KEEP_ORDER = "  _tileLayer.zIndex = _zIndex;\n";

/** The library's source with the fix. */
const patchUrlTile = source => {
  if (source.includes(KEEP_ORDER)) return source;
  if (!NEW_LAYER.test(source)) throw new Error(`${SOURCE} has changed. Check how it orders tile layers.`);
  return source.replace(NEW_LAYER, line => line + KEEP_ORDER);
};

const withTileLayerOrder = config =>
  withDangerousMod(config, [
    "ios",
    async modConfig => {
      const file = path.join(path.dirname(require.resolve("react-native-maps/package.json")), SOURCE);
      writeFileSync(file, patchUrlTile(readFileSync(file, "utf8")));
      return modConfig;
    },
  ]);

module.exports = Object.assign(withTileLayerOrder, { patchUrlTile });
