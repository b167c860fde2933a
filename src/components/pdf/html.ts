/** Markup that is safe to insert as it is. Construct one directly only for markup without user text. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[];

export function escapeHtml(text: string): string {
  return text.replace(/[&"'<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function serializeValue(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value === false || value === null || value === undefined) return '';
  return escapeHtml(String(value));
}

/** A template tag that escapes every interpolated string, so that names and story text stay text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
}
