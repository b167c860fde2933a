label: Sports
interest: sports
alternate_names: [Scout, Zoom]
keywords: [
  sports, ball, athlete, olympics, world cup, soccer, football, basketball, baseball, softball,
  t-ball, volleyball, tennis, ping pong, badminton, pickleball, golf, cricket, rugby, lacrosse,
  bowling, dodgeball, running, racing, track and field, gymnastics, tumbling, trampoline,
  cheerleading, karate, taekwondo, judo, martial arts, wrestling, ninja, parkour, climbing,
  skateboarding, roller skating, scooter, bike, cycling, jump rope, yoga, messi, ronaldo,
  simone biles, nba, nfl, fifa, kangaroo, superhero, spider-man, spiderman, spidey, batman,
  pj masks, sonic,
  ]
slots:
  land: Champ Park
  place1: the soccer field
  place2: the race track
  place3: the ball court
  companion: Dash
  companion.kind: kangaroo
  companion.they: she
  companion.them: her
  companion.their: her
  companion.glimpse: a big bouncy foot
  companion.part: tail
  companion.feet: feet
  companion.moved: hopped
  sound: boing
  crowd: joeys
  local: joey
  food: orange slices
  thing: golf ball
  things: golf balls
  cover: gym mat
  rope: jump rope
  stick: hockey stick
  container: helmet
  boulder: giant ball
  tall: the scoreboard
  treasure: gold medal
  knack: get low and push as a team
  fact: a spinning ball can curve in the air
