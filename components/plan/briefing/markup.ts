const ENTITIES: Record<string, string> = {
  '"': "&quot;",
  "&": "&amp;",
  "'": "&#39;",
  "<": "&lt;",
  ">": "&gt;",
};

/** HTML in which all text has been escaped. */
export interface Markup {
  source: string;
}

type Content = Markup | string | number | null | readonly Content[];

function renderContent(content: Content): string {
  if (content === null) {
    return "";
  }
  if (typeof content !== "object") {
    return String(content).replace(/["&'<>]/g, (character) => ENTITIES[character]);
  }
  return "source" in content ? content.source : content.map(renderContent).join("");
}

/** A template tag that escapes every interpolated string, so that a name can never become markup. */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Markup {
  return {
    source: strings.map((text, index) => text + renderContent(contents[index] ?? null)).join(""),
  };
}
