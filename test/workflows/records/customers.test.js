import { findCustomer, listCustomers } from '../../../src/database/customers';
import {
  deleteCustomer,
  saveCustomer,
  setCustomerEmail,
} from '../../../src/workflows/records/customers';
import { describeOnPlatforms } from '../../support/describeOnPlatforms';

describeOnPlatforms('customers', context => {
  test('a new customer is trimmed and listed by name', async () => {
    await saveCustomer(context, {
      name: ' abbey Ltd ',
      phone: '01632',
      email: ' ',
    });
    expect(await listCustomers(context.database)).toMatchObject([
      { name: 'abbey Ltd', phone: '01632', email: null, siteCount: 0 },
      { name: 'Acme Test Ltd', siteCount: 1 },
    ]);
  });

  test('a name that differs only in case is a duplicate', async () => {
    await expect(
      saveCustomer(context, { name: 'ACME TEST LTD' }),
    ).rejects.toMatchObject({ code: 'duplicate' });
  });

  test('setCustomerEmail keeps the other fields', async () => {
    const { customerId } = context.site;
    const email = 'office@example.com';
    await saveCustomer(context, {
      id: customerId,
      name: 'Acme',
      phone: '01632',
    });
    await setCustomerEmail(context, { customerId, email });
    expect(await findCustomer(context.database, customerId)).toMatchObject({
      name: 'Acme',
      phone: '01632',
      email,
    });
  });

  test('a customer with sites cannot be deleted', async () => {
    await expect(
      deleteCustomer(context, context.site.customerId),
    ).rejects.toThrow('FOREIGN KEY');
  });

  test('a customer without sites can be deleted', async () => {
    const customerId = await saveCustomer(context, { name: 'Birch Ltd' });
    await deleteCustomer(context, customerId);
    expect(await findCustomer(context.database, customerId)).toBeNull();
  });
});
