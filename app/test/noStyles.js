// Jest cannot read CSS, and phones use none.
