// Reads the scorer's report: an area's name on a line of its own, then an indented row a figure.
const ROW = /^ {2}(?<verdict>ok|SHORT) +(?<label>.+?) +(?<figure>\S+) {2}(?<sense>[<>])= \S+$/;

function rowsOf(report) {
  const rows = new Map();
  let area;
  for (const line of report.split('\n')) {
    const row = ROW.exec(line)?.groups;
    if (row) rows.set(`${area}: ${row.label}`, { ...row, figure: Number(row.figure) });
    else area = line;
  }
  return rows;
}

/** Each figure by its name. */
const figuresOf = report =>
  Object.fromEntries([...rowsOf(report)].map(([name, { figure }]) => [name, figure]));

/** A sentence for each figure that is gone or worse than `reached`, or new and short of its target. */
function setbacks(report, reached) {
  const rows = rowsOf(report);
  const worse = Object.entries(reached).flatMap(([name, was]) => {
    if (!rows.has(name)) return `${name} is no longer measured.`;
    const { figure, sense } = rows.get(name);
    return (sense === '>' ? figure >= was : figure <= was)
      ? []
      : `${name} is ${figure}, and was ${was}.`;
  });
  const short = [...rows]
    .filter(([name, { verdict }]) => verdict === 'SHORT' && !(name in reached))
    .map(([name, { figure }]) => `${name} is ${figure}, short of its target.`);
  return [...worse, ...short];
}

module.exports = { figuresOf, setbacks };
