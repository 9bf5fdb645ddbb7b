import { expect, swipe, test } from './support';

const graphOf = (app) => app.page.getByRole('img', { name: /^Graph of/ });
const field = (app, name) => app.page.getByRole('textbox', { name, exact: true });
const numberIn = async (app, name) => Number(await field(app, name).inputValue());

async function enterRpl(app, line) {
  await app.switchTo('RPL');
  await app.type(line);
}

/** Two fingers spread apart, around a point three quarters of the way across. */
async function spread(target) {
  const { x, y, width, height } = await target.boundingBox();
  const device = await target.page().context().newCDPSession(target.page());
  const fingersAt = (reach) =>
    [-1, 1].map((side, id) => ({ id, x: x + width * 0.75, y: y + height / 2 + side * reach }));
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingersAt(25) });
  for (let reach = 30; reach <= 100; reach += 5) {
    await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingersAt(reach) });
    await target.page().waitForTimeout(20);
  }
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('PLOT opens the graph, a drag slides it, and a pinch zooms toward the fingers', async ({ app }) => {
  await enterRpl(app, "RAD 'SIN(x)' -10 10 PLOT");
  await expect(graphOf(app)).toHaveAccessibleName(/SIN\(x\): x from -10 to 10, y from -1\.1\d* to 1\.1/);
  await expect(app.page.getByRole('radio', { name: 'Radians' })).toBeChecked();

  await swipe(graphOf(app), -120);
  await expect.poll(() => numberIn(app, 'x from')).toBeGreaterThan(-5);
  const [from, to] = [await numberIn(app, 'x from'), await numberIn(app, 'x to')];
  expect(to - from).toBeCloseTo(20, 1);

  await spread(graphOf(app));
  await expect.poll(() => numberIn(app, 'x to')).toBeLessThan(to - 1);
  expect((await numberIn(app, 'x from')) - from).toBeGreaterThan(2 * (to - (await numberIn(app, 'x to'))));
});

test('the buttons move the view, and the plot is still there after a restart', async ({ app }) => {
  await app.open('Plot');
  await field(app, 'Expression').fill('x^2');
  await app.button('Draw').tap();
  await app.button('Zoom in').tap();
  await app.button('Move right').tap();
  await expect(field(app, 'y from')).not.toHaveValue('');
  await app.button('Fit the y range').tap();
  await expect(field(app, 'y from')).toHaveValue('');

  await app.start();
  await app.open('Plot');
  await expect(graphOf(app)).toHaveAccessibleName(/x\^2: x from -2\.5 to 7\.5, y from -3\.\d+ to 59\./);
});

test('a bad expression or range gets an error beside it, and the text stays', async ({ app }) => {
  const alert = app.page.getByRole('alert');
  await app.open('Plot');
  await field(app, 'Expression').fill('SIN(x');
  await app.button('Draw').tap();
  await expect(alert).toContainText('Invalid syntax');
  await expect(field(app, 'Expression')).toHaveValue('SIN(x');

  await field(app, 'Expression').fill('k*x');
  await app.button('Draw').tap();
  await expect(alert).toContainText('Undefined name');

  await field(app, 'Expression').fill('LN(x)');
  await field(app, 'x to').fill('-20');
  await app.button('Draw').tap();
  await expect(alert).toContainText('A range must start below where it ends.');

  await field(app, 'x to').fill('-π');
  await app.button('Draw').tap();
  await expect(app.page.getByText('The function has no value in this x range.')).toBeVisible();
  await expect(field(app, 'x to')).toHaveValue('-π');
  await expect(alert).toHaveCount(0);
});

test('an endless program leaves the screen alive, and can be cancelled', async ({ app }) => {
  await enterRpl(app, '« WHILE 1 REPEAT END x » 0 1 PLOT');
  await app.button('Cancel').tap();
  await expect(app.page.getByRole('alert')).toHaveText('Cancelled');
});

test('a long formula on the stack wraps inside its row', async ({ app }) => {
  await enterRpl(app, `'1/(${Array.from({ length: 14 }, (_, power) => `${100 + power}*x^${power}`).join('+')})'`);
  const formula = app.level(1).locator('svg');
  await expect(formula).toContainText('113');
  await expect(async () => {
    const [inner, outer] = [await formula.boundingBox(), await app.level(1).boundingBox()];
    expect(inner.x).toBeGreaterThan(outer.x);
    expect(inner.x + inner.width).toBeLessThan(outer.x + outer.width + 1);
    expect(inner.height).toBeGreaterThan(80);
  }).toPass();
});
