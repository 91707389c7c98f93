/** For A4 first. The `screen` rules make the same page readable as a preview on a phone. */
export const REPORT_STYLE = `
@page { size: A4; margin: 15mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: 100%; background: #fff; color-scheme: only light; }
body { margin: 0; color: #101a1f; font: 9pt/1.3 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
h1 { margin: 0.1em 0; font-size: 1.9em; line-height: 1.2; }
h2, .kicker { margin: 0; color: #00587a; font-size: 0.9em; font-weight: 700; text-transform: uppercase; }
h2 { padding-bottom: 0.3em; border-bottom: 1.5px solid #00587a; break-after: avoid; }
p { margin: 0.4em 0; }
section { margin-top: 1.5em; }
tr, .whole { break-inside: avoid; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0.18em 0.5em; border-bottom: 1px solid #dde3e6; text-align: left; vertical-align: baseline; overflow-wrap: break-word; }
th { color: #4c5b63; font-weight: 400; }
thead th { background: #eef1f2; font-weight: 700; }
pre, .figure, .bytes, .value { font-family: Menlo, 'Roboto Mono', 'DejaVu Sans Mono', monospace; font-size: 0.92em; }
.figure, .right { text-align: right; }
.bytes, .muted { color: #4c5b63; }
.bytes, .status, .findings .figure, .binary .figure { white-space: nowrap; }
.findings th[scope] { white-space: nowrap; color: inherit; font-weight: 700; }
.status { padding: 0.1em 0.45em; border-radius: 3px; font-weight: 700; }
.pass { color: #176b35; background: #dff1e4; }
.warn { color: #855200; background: #fbeed3; }
.fail { color: #b0211c; background: #fbe4e2; }
.skipped { color: #4c5b63; background: #e2e7e9; }
.box { margin-top: 0.8em; padding: 0.5em 0.7em; border-radius: 3px; }
.decision { margin-top: 0.6em; padding: 0.2em 0.8em; border: 2px solid #4c5b63; border-radius: 3px; }
.on-pass { border-color: #176b35; }
.on-warn { border-color: #855200; }
.on-fail { border-color: #b0211c; }
.noted > * { border-bottom: 0; }
.signature { font-size: 1.3em; font-weight: 700; text-wrap: balance; }
.note, .value { white-space: pre-wrap; }
.sides { table-layout: fixed; }
.sides th:first-child { width: 24%; }
.pair { display: table; width: 100%; table-layout: fixed; }
.pair > div { display: table-cell; vertical-align: top; }
.pair > div + div { padding-left: 2em; }
img, section > svg, .pair svg { display: block; width: 100%; height: auto; max-height: 110mm; margin-top: 0.6em; object-fit: contain; }
pre { margin: 0.5em 0 0; line-height: 1.2; overflow-x: auto; }

@media screen {
  body { max-width: 760px; margin: auto; padding: 16px; font-size: 14px; line-height: 1.4; }
  img, section > svg { max-height: none; }
}
@media screen and (max-width: 600px) {
  h1 { font-size: 1.5em; }
  th, td { padding: 0.35em 0.3em; }
  .pair, .pair > div { display: block; }
  .pair > div + div { padding: 0; }
  .findings thead { display: none; }
  .findings tr { display: flex; flex-wrap: wrap; align-items: baseline; padding: 0.4em 0; border-bottom: 1px solid #dde3e6; }
  .findings td, .findings th { padding: 0.15em 0.3em; border: 0; }
  .findings th[scope] { flex: 1; white-space: normal; }
  .findings td:last-child { width: 100%; }
  .binary, .held { font-size: 12px; }
}
`;
