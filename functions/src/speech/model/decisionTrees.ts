/** A leaf is the zero-based index of a distribution. */
type TreeNode = number | {questionIndex: number; no: TreeNode; yes: TreeNode};

/** One decision tree for each HMM state, over a shared list of questions. */
interface DecisionTrees {
  roots: TreeNode[];
  questionCount: number;
  /** For each label field, such as "-dh+", the questions that it answers with yes. */
  questionIndexesByField: Map<string, number[]>;
}

const DELIMITER = /(\/[A-Z]:|[^A-Za-z0-9])/;
const TREE_HEADER = /^\{\*\}.*$/m;

/**
 * Returns each value of `label` with its two delimiters. Every pattern in a question is one such
 * field between wildcards ("*-dh+*"), so a map lookup replaces glob matching.
 */
export function splitLabelFields(label: string): string[] {
  const parts = ['', ...label.split(DELIMITER), ''];
  const fields: string[] = [];
  for (let index = 1; index < parts.length; index += 2) {
    fields.push(parts[index - 1] + parts[index] + parts[index + 1]);
  }
  return fields;
}

/** A row is `nodeId question noBranch yesBranch`; a branch is a nodeId or a quoted leaf name. */
function parseTree(
  text: string,
  questionIndexes: Map<string, number>,
): TreeNode {
  const rows = new Map<string, string[]>();
  for (const [, nodeId, ...row] of text.matchAll(
    /^ *(-?\d+) +(\S+) +(\S+) +(\S+)/gm,
  )) {
    rows.set(nodeId, row);
  }

  function createNode(branch: string): TreeNode {
    const row = rows.get(branch);
    if (row === undefined) {
      return parseInt(branch.slice(branch.lastIndexOf('_') + 1), 10) - 1;
    }
    const [question, noBranch, yesBranch] = row;
    const questionIndex = questionIndexes.get(question);
    if (questionIndex === undefined) {
      throw new Error(`Decision tree uses undefined question=${question}`);
    }
    return {
      questionIndex,
      no: createNode(noBranch),
      yes: createNode(yesBranch),
    };
  }
  return createNode('0');
}

/** Parses a tree section of an HTS voice: `QS name { "pattern",… }` lines, then the trees. */
export function parseDecisionTrees(text: string): DecisionTrees {
  const [questionText, ...treeTexts] = text.split(TREE_HEADER);
  const questionIndexes = new Map<string, number>();
  const questionIndexesByField = new Map<string, number[]>();

  for (const [, name, patterns] of questionText.matchAll(
    /^QS (\S+) \{ (\S+) \}/gm,
  )) {
    const questionIndex = questionIndexes.size;
    questionIndexes.set(name, questionIndex);
    for (const field of patterns.replace(/["*]/g, '').split(',')) {
      const indexes = questionIndexesByField.get(field) ?? [];
      indexes.push(questionIndex);
      questionIndexesByField.set(field, indexes);
    }
  }
  return {
    roots: treeTexts.map(treeText => parseTree(treeText, questionIndexes)),
    questionCount: questionIndexes.size,
    questionIndexesByField,
  };
}

/** Returns the leaf that each tree selects for a label with the given `fields`. */
export function findLeafIndexes(
  trees: DecisionTrees,
  fields: string[],
): number[] {
  const answers = new Uint8Array(trees.questionCount);
  for (const field of fields) {
    for (const questionIndex of trees.questionIndexesByField.get(field) ?? []) {
      answers[questionIndex] = 1;
    }
  }
  return trees.roots.map(root => {
    let node = root;
    while (typeof node !== 'number') {
      node = answers[node.questionIndex] ? node.yes : node.no;
    }
    return node;
  });
}
