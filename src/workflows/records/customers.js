import {
  deleteCustomerRow,
  insertCustomers,
  listCustomers,
  updateCustomer,
} from '../../database/customers';
import { getCurrentInstant } from '../../domain/dates';
import { trimToNull } from '../../domain/text';
import { assertUniqueName } from './assertUniqueName';

/** Adds a customer, or updates the one that `form.id` names. Returns its ID. */
export function saveCustomer({ database, services }, form) {
  const customer = {
    id: form.id ?? services.generateUuid(),
    name: form.name.trim(),
    contact: trimToNull(form.contact),
    phone: trimToNull(form.phone),
    email: trimToNull(form.email),
    address: trimToNull(form.address),
  };
  return database.runTransaction(async executor => {
    assertUniqueName(await listCustomers(executor), customer);
    if (form.id) {
      await updateCustomer(executor, customer);
    } else {
      await insertCustomers(executor, [
        { ...customer, createdAt: getCurrentInstant() },
      ]);
    }
    return customer.id;
  });
}

export function setCustomerEmail({ database }, { customerId, email }) {
  return database.runTransaction(executor =>
    updateCustomer(executor, { id: customerId, email }),
  );
}

/** The foreign key on site rejects the deletion of a customer with sites. */
export function deleteCustomer({ database }, customerId) {
  return database.runTransaction(executor =>
    deleteCustomerRow(executor, customerId),
  );
}
