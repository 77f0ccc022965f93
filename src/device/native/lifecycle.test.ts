import { AppState } from 'react-native';
import { createLifecycle } from './lifecycle';

it.each([
  [['inactive', 'active'], []],
  [
    ['inactive', 'background', 'inactive', 'active'],
    [false, true],
  ],
])('reports the states %j as %j', (states, expected) => {
  AppState.currentState = 'active';
  const changes = [];
  createLifecycle().subscribe(value => changes.push(value));
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  states.forEach(state => emitState(state));

  expect(changes).toEqual(expected);
});
