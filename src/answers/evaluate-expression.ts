import jsep from 'jsep';

/** A double holds 15 decimal digits exactly. */
const EXACT_DIGIT_COUNT = 15;

const CONSTANTS = new Map([['pi', Math.PI]]);

const FUNCTIONS = new Map<string, (value: number) => number>([
  ['sqrt', Math.sqrt],
  ['abs', Math.abs],
  ['ln', Math.log],
  ['log', Math.log10],
  ['percent', value => value / 100],
  // jsep drops parentheses, which tell (-2)^2 from -2^2.
  ['group', value => value],
]);

/** Rounds away the binary error that cancellation exposes, as in 100.1 - 100. */
function addDecimals(left: number, right: number): number {
  const magnitude = Math.max(Math.abs(left), Math.abs(right));
  const decimalCount = EXACT_DIGIT_COUNT - Math.ceil(Math.log10(magnitude));
  return decimalCount > 0 && decimalCount <= 100
    ? Number((left + right).toFixed(decimalCount))
    : left + right;
}

function getFunctionName({ callee }: jsep.CallExpression): string {
  return (callee as jsep.Identifier).name;
}

/** Whether a node is a percentage, a signed or parenthesized one, or a sum of them. */
function isPercentage(expression: jsep.Expression): boolean {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'CallExpression':
      return getFunctionName(node) === 'group'
        ? node.arguments.every(isPercentage)
        : getFunctionName(node) === 'percent';
    case 'UnaryExpression':
      return isPercentage(node.argument);
    case 'BinaryExpression':
      return (
        (node.operator === '+' || node.operator === '-') &&
        isPercentage(node.left) &&
        isPercentage(node.right)
      );
    default:
      return false;
  }
}

/** jsep binds a sign tighter than a power; mathematics does the opposite. */
function evaluatePower(base: jsep.Expression, exponent: number): number {
  const { type, operator, argument } = base as jsep.UnaryExpression;
  return type === 'UnaryExpression' && operator === '-'
    ? -evaluatePower(argument, exponent)
    : evaluateNode(base) ** exponent;
}

function evaluateBinary(node: jsep.BinaryExpression): number {
  const right = evaluateNode(node.right);
  if (node.operator === '**') {
    return evaluatePower(node.left, right);
  }
  const left = evaluateNode(node.left);
  // As on a pocket calculator, 80 + 15% adds 15% of 80.
  const isRelative = isPercentage(node.right) && !isPercentage(node.left);
  const addend = isRelative ? left * right : right;
  switch (node.operator) {
    case '+':
      return addDecimals(left, addend);
    case '-':
      return addDecimals(left, -addend);
    case '*':
      return left * right;
    case '/':
      return right === 0 ? NaN : left / right;
    default:
      return NaN;
  }
}

function evaluateNode(expression: jsep.Expression): number {
  const node = expression as jsep.CoreExpression;
  switch (node.type) {
    case 'Literal':
      return typeof node.value === 'number' ? node.value : NaN;
    case 'Identifier':
      return CONSTANTS.get(node.name) ?? NaN;
    case 'UnaryExpression':
      return node.operator === '-' ? -evaluateNode(node.argument) : NaN;
    case 'BinaryExpression':
      return evaluateBinary(node);
    case 'CallExpression': {
      const apply = FUNCTIONS.get(getFunctionName(node));
      return apply && node.arguments.length === 1
        ? apply(evaluateNode(node.arguments[0]))
        : NaN;
    }
    default:
      return NaN;
  }
}

/** Evaluates arithmetic in JavaScript syntax. Returns NaN for any other text. */
export function evaluateExpression(source: string): number {
  let tree: jsep.Expression;
  try {
    tree = jsep(source);
  } catch {
    return NaN;
  }
  return evaluateNode(tree);
}
