import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { addBackupExclusion } from './withIosBackupExclusion';

const templateArchive = path.join(path.dirname(require.resolve('expo/package.json')), 'template.tgz');
const templateSource = execFileSync(
  'tar',
  ['-xzOf', templateArchive, 'package/ios/HelloWorld/AppDelegate.swift'],
  {
    encoding: 'utf8',
  },
);

test("the launch method of Expo's template excludes the documents directory before it returns", () => {
  expect(addBackupExclusion(templateSource)).toMatch(
    /didFinishLaunchingWithOptions launchOptions[^]+isExcludedFromBackup = true[^]+return super\.application\(application, didFinish/,
  );
});

test('a second prebuild changes nothing', () => {
  const source = addBackupExclusion(templateSource);

  expect(addBackupExclusion(source)).toBe(source);
});

test('an unrecognised AppDelegate stops the build', () => {
  expect(() => addBackupExclusion('class AppDelegate {}')).toThrow('Failed to match');
});
