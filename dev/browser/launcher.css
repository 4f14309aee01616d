#launcher {
  position: fixed;
  inset: 16px auto 16px calc(50% + 256px);
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 344px;
  padding: 12px;
  overflow: auto;
  border-radius: 32px;
  background: linear-gradient(160deg, #33506b, #161c27);
}

@media (width < 1260px) {
  #launcher {
    display: none;
  }
}

#launcher button {
  border: 0;
  padding: 14px;
  border-radius: 22px;
  background: #27272d;
  color: #f6f3ee;
  font: 14px Roboto-Regular;
  cursor: pointer;
}

#launcher button:disabled {
  opacity: 0.4;
}

#launcher .notification {
  display: grid;
  grid-template-columns: 40px 1fr;
  gap: 4px 10px;
  align-items: center;
  text-align: left;
}

#launcher .notification img {
  grid-row: span 2;
  width: 100%;
}

#launcher .notification strong {
  font: 15px Roboto-Medium;
}

#launcher .widget {
  flex: none;
  width: 260px;
  height: 128px;
}

#launcher footer {
  display: grid;
  gap: 8px;
  margin-top: auto;
}
