body {
  max-width: 44rem;
  margin: 0 auto;
  padding: 1.5rem 1.25rem 4rem;
  background: #fffaf2;
  color: #26203a;
  font:
    1.0625rem/1.6 system-ui,
    sans-serif;
}

h1,
h2 {
  font-family: Georgia, serif;
  line-height: 1.2;
}

a {
  color: #5b34b8;
}

img,
video {
  display: block;
  width: 100%;
  border-radius: 0.75rem;
}

video {
  max-height: 75vh;
  margin-top: 1rem;
  background: #26203a;
}

.samples {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(12rem, 1fr));
  gap: 1.5rem;
  padding: 0;
  list-style: none;
}

.samples a {
  color: inherit;
  font-weight: 600;
  line-height: 1.3;
  text-decoration: none;
}

.samples small {
  display: block;
  margin: 0.6rem 0 0.2rem;
  color: #5b34b8;
}
