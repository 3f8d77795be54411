const faultOf = (code, Message, Detail = Message) => ({
  Error: [{ Message, Detail, code, element: '' }],
  type: 'ValidationFault',
});

export const validationFault = (code, message, detail) => ({
  status: 400,
  json: { Fault: faultOf(code, message, detail) },
});

/** The six forms in which QuickBooks is reported to say no. */
export const FAULT_SHAPES = {
  usual: validationFault('6210', 'Account Period Closed', 'The account period has closed.'),
  withStatus200: { status: 200, json: { Fault: faultOf('6190', 'Invalid Company Status', 'Subscription has ended.') } },
  insideQuery: { status: 200, json: { QueryResponse: { Fault: faultOf('4002', 'Error processing query') } } },
  lowerCase: {
    status: 401,
    json: {
      fault: {
        error: [{ message: 'AuthenticationFailed', detail: 'Token expired', code: '3200' }],
        type: 'AUTHENTICATION',
      },
    },
  },
  xml: {
    status: 429,
    type: 'text/xml',
    text: '<IntuitResponse><Fault type="SERVICE"><Error code="3001"><Message>ThrottleExceeded</Message></Error></Fault></IntuitResponse>',
  },
  html: { status: 502, type: 'text/html', text: '<html><body><h1>502 Bad Gateway</h1></body></html>' },
};
