/** Resolves once waiting events have had their turn. A resolved promise would let none through. */
export function nextTurn(): Promise<unknown> {
  return new Promise((resume) => setTimeout(resume, 0));
}
