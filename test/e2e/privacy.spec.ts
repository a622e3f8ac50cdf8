import { expect, test } from './support/fixtures';
import { NavigatePage } from './support/NavigatePage';

test('from launch to deletion, the app requests only its own files and map tiles', async ({
  page,
  plan,
  simulator,
  tileServer,
}) => {
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  page.on('websocket', (socket) => requests.push(`WEBSOCKET ${socket.url()}`));
  const navigate = new NavigatePage(page);

  await page.reload();
  await plan.sendMessage('4 km from here with a pub');
  await plan.planAndSaveRoute('shorter');
  await navigate.downloadPack();
  await navigate.pressButton('Start navigation');
  await simulator.pressControl('Walk the route');
  await navigate.waitForWalkedKm(0.1);
  for (const buttonName of ['End', 'End walk', 'Done', 'Delete walk', 'Delete'])
    await navigate.pressButton(buttonName);
  await expect(plan.latestReply).toBeVisible();

  const appOrigin = new URL(page.url()).origin;
  const externalRequests = requests.filter(
    (request) => !request.replace('blob:', '').startsWith(`GET ${appOrigin}/`),
  );
  const requestTemplates = externalRequests.map((request) =>
    request.replace(/\d+\/\d+\/\d+\.png$/, '{z}/{x}/{y}.png'),
  );
  expect(new Set(requestTemplates)).toEqual(new Set([`GET ${tileServer.urlTemplate}`]));
});
