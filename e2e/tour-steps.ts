export const tab = (name) => [name, 'tab'];
export const settings = (...steps) => [tab('Settings'), ...steps];
