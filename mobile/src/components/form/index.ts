export * from './ChoiceBox';
export { Field, FieldError, FieldWithAction } from './Field';
export * from './FormFields';
export * from './FormNumber';
export * from './FormScreen';
export { MomentBox } from './MomentBox';
export * from './StoreField';
export * from './SwitchRow';
export * from './TextBox';
