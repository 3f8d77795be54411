export default [
  {
    name: 'Invoices',
    path: 'invoices',
    title: 'Invoices',
    load: () => import('../../screens/InvoicesScreen'),
    menu: { group: 'office', icon: 'receipt', order: 20 },
  },
  {
    name: 'GenerateInvoice',
    path: 'generate-invoice',
    title: 'Generate invoice',
    permission: 'invoices.manage',
    load: () => import('../../screens/GenerateInvoiceScreen'),
  },
  { name: 'Invoice', path: 'invoices/:id', title: 'Invoice', load: () => import('../../screens/InvoiceScreen') },
];
