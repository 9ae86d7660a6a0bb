// Writes assets/numberingPlans.json from libphonenumber-js, whose own code and tables would add
// 130 KB to a phone's bundle. Run it with `node scripts/make-numbering-plans.mjs`.
import { getCountries, getCountryCallingCode, getExampleNumber, Metadata } from 'libphonenumber-js';
import examples from 'libphonenumber-js/mobile/examples';
import { writeFileSync } from 'node:fs';

/** What is dialled before a number within its country. Argentina's mobiles are also rearranged. */
function trunkOf(region) {
  const example = getExampleNumber(region, examples);
  const dialled = example.formatNational().replace(/\D/g, '');
  const { nationalNumber } = example;
  return dialled.endsWith(nationalNumber) ? dialled.slice(0, -nationalNumber.length) : dialled[0];
}

const metadata = new Metadata();
const rows = getCountries().map(region => {
  metadata.selectNumberingPlan(region);
  const lengths = metadata.numberingPlan.possibleLengths();

  return [region, { code: getCountryCallingCode(region), trunk: trunkOf(region), lengths }];
});
const lines = rows.map(
  ([region, { code, trunk, lengths }]) =>
    `  "${region}": { "code": "${code}", "trunk": "${trunk}", "lengths": [${lengths.join(', ')}] }`,
);
writeFileSync(
  new URL('../assets/numberingPlans.json', import.meta.url),
  `{\n${lines.join(',\n')}\n}\n`,
);
