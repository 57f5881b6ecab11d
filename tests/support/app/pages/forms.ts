import { fillField, fillFields, findControl, pressControl } from '../controls';

export function fillVehicleRequest() {
  return fillFields({ Make: 'Mazda', Model: '6', 'Year from': '2018', 'Year to': '2020', Budget: '13,000' });
}

export async function addBranchInPicker(name, city) {
  await pressControl(/^Branch:/);
  await pressControl('Add branch');
  await fillFields({ 'Branch name': name, City: city });
  await pressControl('Save branch');
  await findControl(`Branch: ${name}`);
}

export async function addCustomerInPicker({ email, name }) {
  await pressControl(/^Customer:/);
  await pressControl('Add customer');
  await fillFields({ 'E-mail': email, Name: name });
  await pressControl('Save customer');
  await findControl(`Customer: ${name}`);
}

export async function fillNewUser({ email, name }) {
  await pressControl('Users', 'tab');
  await pressControl('Add user');
  await fillFields({ 'E-mail': email, Name: name });
}

export async function fillApproval(maxPriceText) {
  await pressControl('Decide');
  await fillField('Maximum price', maxPriceText);
}
