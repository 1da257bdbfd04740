const asBlob = value => (ArrayBuffer.isView(value) ? new Uint8Array(value).buffer : value);

/** A connection of op-sqlite's build for Node, with the ways in which its C++ differs. */
export function asOnAPhone(connection) {
  return {
    async execute(sql, values) {
      const { rows = [] } = await connection.execute(sql, values);
      rows.forEach(row => Object.keys(row).forEach(column => (row[column] = asBlob(row[column]))));
      return { rows };
    },
    async executeBatch(statements) {
      if (statements.length === 0) {
        throw new Error('A phone refuses an empty batch.');
      }
      if (statements.some(([, values]) => values?.[0] instanceof Object)) {
        throw new Error('A phone takes values that begin with a blob for a list of rows.');
      }
      return connection.executeBatch(statements);
    },
    closeAsync: async () => connection.close(),
  };
}
