function classifyRecords(records, members) {
  const memberEmails = new Set(members.map(member => member.email));
  const usedNumbers = new Set(members.map(member => member.employeeNumber));
  const seenEmails = new Set();

  return records.map(({row, isActive, errorCode}) => {
    if (errorCode) return {row, errorCode};
    if (seenEmails.has(row.email)) return {row, errorCode: 'EMAIL_DUPLICATED'};
    seenEmails.add(row.email);
    if (memberEmails.has(row.email)) return {row, status: 'existing'};
    if (!isActive) return {row, errorCode: 'EMPLOYEE_INACTIVE'};
    if (row.employeeNumber && usedNumbers.has(row.employeeNumber)) {
      return {row, errorCode: 'EMPLOYEE_NUMBER_TAKEN'};
    }
    usedNumbers.add(row.employeeNumber);
    return {row, status: 'new'};
  });
}

/** The emails whose reporting line ends at an active member or at a row without a manager. */
function findEmailsWithValidManager(newRows, members) {
  const reportsByManager = new Map();
  for (const {email, managerEmail} of newRows) {
    if (!reportsByManager.has(managerEmail)) reportsByManager.set(managerEmail, []);
    reportsByManager.get(managerEmail).push(email);
  }
  const activeEmails = members.filter(member => member.active).map(member => member.email);
  const emails = new Set([null, ...activeEmails]);
  // A Set's iterator also visits the elements added during the loop.
  for (const managerEmail of emails) {
    reportsByManager.get(managerEmail)?.forEach(email => emails.add(email));
  }
  return emails;
}

/** Compares parsed records with the organisation's members: its employees and invitees. */
export function planImport(records, members) {
  const results = classifyRecords(records, members);
  const newRows = results.filter(({status}) => status === 'new').map(({row}) => row);
  const validEmails = findEmailsWithValidManager(newRows, members);

  const plan = {rows: [], errors: []};
  for (const {row, status, errorCode} of results) {
    const hasUnknownManager = status === 'new' && !validEmails.has(row.email);
    const code = hasUnknownManager ? 'MANAGER_UNKNOWN' : errorCode;
    if (code) plan.errors.push({line: row.line, code});
    else plan.rows.push({...row, status});
  }
  return plan;
}
