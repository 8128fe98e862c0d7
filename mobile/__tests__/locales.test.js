import { resources } from "../locales";

const textsOf = (tree, prefix = "") =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : textsOf(value, `${prefix}${key}.`)
  );

// Languages differ in their plural forms, and a singular may spell its count out.
const shapeOf = language =>
  new Set(
    textsOf(resources[language]).map(([key, text]) =>
      [key.replace(/_(one|many|other)$/, ""), ...new Set(text.match(/{{(?!count}})\w+/g)?.sort())].join(" ")
    )
  );

test.each(["de", "it"])("%s has every English text, with the same placeholders", language => {
  expect(shapeOf(language)).toEqual(shapeOf("en"));
});
