import { deleteRow, insertRows, selectFirstRow, updateRow } from './statements';

export function listCustomers(executor) {
  return executor.execute(
    `SELECT customer.*,
       (SELECT count(*) FROM site WHERE customerId = customer.id) AS siteCount
     FROM customer ORDER BY name COLLATE NOCASE`,
  );
}

export function findCustomer(executor, customerId) {
  return selectFirstRow(executor, 'SELECT * FROM customer WHERE id = ?', [
    customerId,
  ]);
}

export function insertCustomers(executor, customers) {
  return insertRows(executor, 'customer', customers);
}

export function updateCustomer(executor, customer) {
  return updateRow(executor, 'customer', customer);
}

export function deleteCustomerRow(executor, customerId) {
  return deleteRow(executor, 'customer', customerId);
}
