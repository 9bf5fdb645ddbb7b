import type { Translated } from '../../engine/settings';
import type { Chapter } from './chapter';
import algebraEn from './en/algebra.json';
import branchesAndLoopsEn from './en/branches-and-loops.json';
import commandLineEn from './en/command-line.json';
import commandsEn from './en/commands.json';
import constantsEn from './en/constants.json';
import digitsAndLimitsEn from './en/digits-and-limits.json';
import feetAndInchesEn from './en/feet-and-inches.json';
import firstSumEn from './en/first-sum.json';
import hp48En from './en/hp-48.json';
import inputFormEn from './en/input-form.json';
import keysAndMenusEn from './en/keys-and-menus.json';
import listsEn from './en/lists.json';
import materialsEn from './en/materials.json';
import memoryAndHistoryEn from './en/memory-and-history.json';
import modulesEn from './en/modules.json';
import plotsEn from './en/plots.json';
import programsEn from './en/programs.json';
import questionsEn from './en/questions.json';
import roofsEn from './en/roofs.json';
import solvingEn from './en/solving.json';
import stairsAndSpacingEn from './en/stairs-and-spacing.json';
import tapeEn from './en/tape.json';
import temperaturesAndAnglesEn from './en/temperatures-and-angles.json';
import trimAndPipeEn from './en/trim-and-pipe.json';
import typingAndSpeakingEn from './en/typing-and-speaking.json';
import unitsEn from './en/units.json';
import workingWithUnitsEn from './en/working-with-units.json';
import algebraEs from './es/algebra.json';
import branchesAndLoopsEs from './es/branches-and-loops.json';
import commandLineEs from './es/command-line.json';
import commandsEs from './es/commands.json';
import constantsEs from './es/constants.json';
import digitsAndLimitsEs from './es/digits-and-limits.json';
import feetAndInchesEs from './es/feet-and-inches.json';
import firstSumEs from './es/first-sum.json';
import hp48Es from './es/hp-48.json';
import inputFormEs from './es/input-form.json';
import keysAndMenusEs from './es/keys-and-menus.json';
import listsEs from './es/lists.json';
import materialsEs from './es/materials.json';
import memoryAndHistoryEs from './es/memory-and-history.json';
import modulesEs from './es/modules.json';
import plotsEs from './es/plots.json';
import programsEs from './es/programs.json';
import questionsEs from './es/questions.json';
import roofsEs from './es/roofs.json';
import solvingEs from './es/solving.json';
import stairsAndSpacingEs from './es/stairs-and-spacing.json';
import tapeEs from './es/tape.json';
import temperaturesAndAnglesEs from './es/temperatures-and-angles.json';
import trimAndPipeEs from './es/trim-and-pipe.json';
import typingAndSpeakingEs from './es/typing-and-speaking.json';
import unitsEs from './es/units.json';
import workingWithUnitsEs from './es/working-with-units.json';

const inReadingOrder: readonly Translated<unknown>[] = [
  { en: firstSumEn, es: firstSumEs },
  { en: keysAndMenusEn, es: keysAndMenusEs },
  { en: feetAndInchesEn, es: feetAndInchesEs },
  { en: tapeEn, es: tapeEs },
  { en: typingAndSpeakingEn, es: typingAndSpeakingEs },
  { en: questionsEn, es: questionsEs },
  { en: workingWithUnitsEn, es: workingWithUnitsEs },
  { en: temperaturesAndAnglesEn, es: temperaturesAndAnglesEs },
  { en: inputFormEn, es: inputFormEs },
  { en: roofsEn, es: roofsEs },
  { en: stairsAndSpacingEn, es: stairsAndSpacingEs },
  { en: trimAndPipeEn, es: trimAndPipeEs },
  { en: materialsEn, es: materialsEs },
  { en: memoryAndHistoryEn, es: memoryAndHistoryEs },
  { en: commandLineEn, es: commandLineEs },
  { en: listsEn, es: listsEs },
  { en: programsEn, es: programsEs },
  { en: branchesAndLoopsEn, es: branchesAndLoopsEs },
  { en: modulesEn, es: modulesEs },
  { en: plotsEn, es: plotsEs },
  { en: algebraEn, es: algebraEs },
  { en: solvingEn, es: solvingEs },
  { en: digitsAndLimitsEn, es: digitsAndLimitsEs },
  { en: hp48En, es: hp48Es },
  { en: commandsEn, es: commandsEs },
  { en: unitsEn, es: unitsEs },
  { en: constantsEn, es: constantsEs },
];

export const CHAPTERS: Translated<readonly Chapter[]> = {
  en: inReadingOrder.map(({ en }) => en as Chapter),
  es: inReadingOrder.map(({ es }) => es as Chapter),
};
