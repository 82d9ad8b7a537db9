export const parties = {
  title: { customer: 'Customers', supplier: 'Suppliers', both: 'Customers and suppliers' },
  kind: { customer: 'Customer', supplier: 'Supplier', both: 'Both' },
  newParty: { customer: 'New customer', supplier: 'New supplier', both: 'New contact' },
  empty: {
    customer: 'No customers yet',
    supplier: 'No suppliers yet',
    both: 'No customers or suppliers yet',
  },
  emptyHint: 'Add the people and companies you trade with.',
  walkIn: 'Walk-in customer',
  editTitle: 'Edit details',
  search: 'Name, company, email or phone',
  kindLabel: 'Customer or supplier',
  company: 'Company',
  email: 'Email',
  phone: 'Phone',
  address: 'Address',
  taxId: 'Tax number',
} as const;

export const partyErrors = {
  partyHasOrders:
    '{{name}} has orders, which must keep their details. Archiving hides the name from your lists instead.',
  walkInReadOnly: 'The walk-in customer cannot be changed or deleted.',
  customerRoleInUse:
    '{{name}} has open sales orders and must stay a customer. Choose Both, or finish those orders first.',
  supplierRoleInUse:
    '{{name}} has open purchase orders and must stay a supplier. Choose Both, or finish those orders first.',
} as const;
