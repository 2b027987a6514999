.shell {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: safe center;
  gap: 32px;
  padding: 20px;
  overflow: auto;
  background: #dfe3ea;
  color: #2d3748;
  font: 14px 'Quicksand-SemiBold', sans-serif;
}
.shell iframe {
  flex: none;
  max-height: calc(100vh - 56px);
  border: 8px solid #2b2140;
  border-radius: 28px;
  background: #f8f9fa;
}
.shell aside,
.shell fieldset {
  display: grid;
  gap: 10px;
}
.shell aside {
  flex: none;
  width: 280px;
}
.shell h1 {
  margin: 0;
  font: 24px 'Baloo2-ExtraBold', sans-serif;
}
.shell fieldset {
  min-width: 0;
  margin: 0;
  border: 2px solid #b4bfce;
  border-radius: 12px;
}
.shell label,
.shell nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
.shell button,
.shell select {
  padding: 6px 10px;
  border: 1px solid #b4bfce;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.shell a {
  color: #145591;
}
