import fc from 'fast-check';

/** Seeded choices. The named ones are noted in `about`, which tells what a failing survey was. */
export const dice = fc.noShrink(fc.infiniteStream(fc.noBias(fc.nat()))).map((stream) => {
  const about = {};
  const fraction = () => stream.next().value / 2 ** 31;
  const whole = (least, most) => least + Math.floor(fraction() * (most - least + 1));
  return {
    about,
    fraction,
    whole,
    pick: (name, ...choices) => (about[name] = choices[whole(0, choices.length - 1)]),
    /** Small sizes are as likely as large ones. */
    size: (name, least, most) => (about[name] = Math.round(least * (most / least) ** fraction())),
  };
});
