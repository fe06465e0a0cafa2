import { expect } from './expect';

export const getButton = (scope, name) => scope.getByRole('button', { name });
export const getVisibleText = (scope, text) => scope.getByText(text).filter({ visible: true });
export const expectText = (scope, text) => expect(getVisibleText(scope, text).first()).toBeVisible();
