.review {
  overflow: auto;
  height: 100%;
  box-sizing: border-box;
  padding: 8px 24px 24px;
  background: #dfe3ea;
  color: #2d3748;
  font-family: 'Quicksand-SemiBold', sans-serif;
  user-select: text;
}
.review a {
  margin-right: 16px;
  color: #145591;
}
.review ul {
  columns: 340px;
  line-height: 1.7;
}
.frames {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
}
.frames figure {
  width: 360px;
  margin: 0;
  font-size: 13px;
}
.frames .intro {
  background: #fff;
}
