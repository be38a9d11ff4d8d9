#panel {
  color: #2b2b2b;
  font: 14px/20px Lato-Regular;

  header {
    display: flex;
    align-items: center;
    gap: 10px;
    font: 22px Lato-Black;
  }

  section {
    margin-top: 12px;
    padding: 12px 16px;
    border-radius: 16px;
    background: #fff;
  }

  h2 {
    margin: 0 0 4px;
    font: 15px/24px Lato-Black;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    min-height: 36px;
  }

  select,
  button {
    padding: 5px 10px;
    border: 1px solid #8a9094;
    border-radius: 8px;
    background: #fff;
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  .buttons {
    display: flex;
    gap: 8px;
  }

  .topics {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  select {
    width: 170px;
  }

  input[type='checkbox'] {
    width: 20px;
    height: 20px;
    accent-color: #f7941e;
  }

  p {
    margin: 6px 0;
    color: #636e72;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
}
