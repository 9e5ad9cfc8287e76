const TASK_PATTERN = /^\s*\\?[-*+] \\?\[([ xX])\\?\](?:\s+(.*))?$/;
const CODE_FENCE_PATTERN = /^\s*```\w*\s*$/;
const RULE_PATTERN = /^\s*(-{3,}|\*{3,}|_{3,})\s*$/;
const ATTACHMENT_PATTERN = /!\[[^[\]]*\]\(dayone-moment:[^()]*\)/g;
const LINK_PATTERN = /!?(?<!\\)\[([^[\]]*)\]\(((?:[^()\s]|\([^()\s]*\))+)\)/g;
/** The bounded length keeps a line with many unpaired markers from taking quadratic time. */
const EMPHASIS_PATTERN =
  /(?<![\\\w*/])(\*{1,3}|_{1,3}|~~|==|`)(?![\s*_])(.{1,2000}?)(?<![\s\\])\1(?!\w)/g;
/** A backslash before ASCII punctuation. */
const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;

export interface MarkdownTask {
  text: string;
  done: boolean;
}

function convertInlineMarkup(markdown: string): string {
  return markdown
    .replace(LINK_PATTERN, (_match, label: string, url: string) =>
      label === '' || label.replace(ESCAPE_PATTERN, '$1') === url ? url : `${label} (${url})`,
    )
    .replace(EMPHASIS_PATTERN, (_match, _marker, text: string) =>
      text.replace(EMPHASIS_PATTERN, '$2'),
    )
    .replace(ESCAPE_PATTERN, '$1')
    .trimEnd();
}

function convertLine(line: string): string {
  if (RULE_PATTERN.test(line)) return '';
  return convertInlineMarkup(
    line.replace(/^(#{1,6}|>+)(\s+|$)/, '').replace(/^(\s*)[-*+] +/, '$1• '),
  );
}

/** Converts an entry's Markdown to plain text, and takes its task lines out. */
export function parseMarkdown(markdown: string): { text: string; tasks: MarkdownTask[] } {
  const lines: string[] = [];
  const tasks: MarkdownTask[] = [];
  let isInCodeBlock = false;
  for (const line of markdown.replace(ATTACHMENT_PATTERN, '').split(/\r\n|[\r\n\u2028\u2029]/)) {
    const [, checkMark, taskText = ''] = TASK_PATTERN.exec(line) ?? [];
    if (CODE_FENCE_PATTERN.test(line)) isInCodeBlock = !isInCodeBlock;
    else if (isInCodeBlock) lines.push(line);
    else if (checkMark) {
      tasks.push({ text: convertInlineMarkup(taskText), done: checkMark !== ' ' });
    } else lines.push(convertLine(line));
  }
  const text = lines.join('\n').replace(/\n{3,}/g, '\n\n');
  return { text: text.trim(), tasks };
}
