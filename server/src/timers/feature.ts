import { timerCommands } from '@safety/core/timers/commands';
import { followOwner } from '../accounts/personal-records';
import { defaultAlertComposer } from '../alerts/alert-composer';
import { readPinEntry } from '../emergencies/pins/verification';
import type { FeatureFactory } from '../engine/feature';
import { handleCommand } from '../engine/writes/handlers';
import { startTimer, updateTimer } from './commands';
import { timerDataRules } from './data-rules';
import { timerDeadlines, timerPromptComposers } from './deadlines';
import { missedTimerObservers } from './missed-timers';
import { startTextedTimer, updateTextedTimer } from './texts';

const listUserIds = (inputs: { viewer: { userId: string } }[]): string[] =>
  inputs.map(({ viewer }) => viewer.userId);

export const createTimersFeature: FeatureFactory = (engine) => ({
  ...timerDataRules,
  messageComposers: [
    ...timerPromptComposers,
    { ...defaultAlertComposer, kinds: ['timer_ended'], textsDeactivatedUsers: true },
  ],
  textCommands: [startTextedTimer, updateTextedTimer],
  commands: [
    handleCommand(timerCommands.startTimer, {
      preload: (tx, inputs) => tx.getMany('user', listUserIds(inputs)),
      run: startTimer,
    }),
    handleCommand(timerCommands.updateTimer, {
      prepare: (input) => readPinEntry(engine, input),
      preload: (tx, inputs) => tx.getMany('pinSet', listUserIds(inputs)),
      run: updateTimer,
    }),
  ],
  observers: [...missedTimerObservers, followOwner('safetyTimer')],
  deadlines: [timerDeadlines],
});
