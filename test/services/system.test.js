import { AppState, BackHandler } from 'react-native';
import { system } from '../../src/services/system';

test('addForegroundListener reports only the active state', () => {
  const listener = jest.fn();
  system.addForegroundListener(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([
  ['addBackListener', BackHandler],
  ['addForegroundListener', AppState],
])('%s returns a function that removes the listener', (methodName, emitter) => {
  const remove = jest.fn();
  jest.spyOn(emitter, 'addEventListener').mockReturnValueOnce({ remove });
  const unsubscribe = system[methodName](() => true);

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
