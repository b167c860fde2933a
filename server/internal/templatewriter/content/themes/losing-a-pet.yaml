young:
  titles: ["{hero} and the Toast Crust", "Goodbye, Old Noodle", "{hero} and the Quiet Kitchen"]
  slots: { adult: Aunt Bibi, feeling: sadness, trouble: missing Noodle, thought: I should have hugged him more, step: draw a picture of Noodle }
  recap:
    premise: "Noodle, the old dog that {hero} loved, had died."
    outcome: "{hero} drew Noodle with one ear up, and {adult} cried a little too."
    slots: { step: draw one good memory }
  problem:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      Noodle, the old dog {hero} loved, had died.
      At breakfast, {they} dropped a crust for him.
      {adult} saw it land.
      + No one came to eat it.
    rich: |
      Noodle was a very old dog, and {hero} had loved him all {their} life.
      On Monday his body had stopped working, and he had died.
      {adult} had explained that he did not hurt now, and would not come back.
      But at breakfast, {hero}’s hand forgot and dropped a crust under the table.
      + There should have been a click of toenails, and then a gulp.
      The crust just lay there on the floor.
  setback:
    scene: { room: kitchen, pose: hold, mood: frustrated, prop: box }
    simple: |
      {hero} hid Noodle’s bowl in a box.
      “I don’t like dogs,” {they} said.
      But the bare spot looked even worse.
      + {they} did like dogs.
    rich: |
      {hero} thought it might hurt less with nothing there to look at.
      {they} put Noodle’s bowl in a box, and his chewed-up duck too.
      “I don’t even like dogs,” {they} said, and shut the lid.
      + The duck gave one small squeak from inside.
      But now there was a clean, round spot where the bowl had been.
      It was the emptiest spot {they} had ever seen.
  low_point:
    scene: { room: kitchen, pose: sit, mood: sad }
    simple: |
      {hero}’s arms felt empty.
      “{thought},” {they} thought.
      + {their} eyes filled up.
    rich: |
      {hero}’s feet were cold, because no one was lying on them.
      {their} hand kept reaching down to where Noodle’s ears used to be.
      + Last week Noodle had brought over the duck, and {hero} had said, “Not now.”
      “{thought},” {they} thought.
      + A tear ran down and made a dark dot on the lid of the box.
      The whole house seemed to be holding still.
  attempt:
    scene: { room: kitchen, pose: hold, mood: calm, prop: crayons }
    simple: |
      {hero} drew Noodle, with toast in his mouth.
      “Was it my fault?” asked {hero}.
      “No, his old body stopped working,” said {adult}.
      + She cried a bit, too.
    rich: |
      {hero} did not want to forget Noodle after all, so {they} got the crayons.
      {they} drew the ear that stood up and the ear that never did.
      “Did he know I loved him?” {they} asked.
      “He knew it every day,” said {adult}, and she put an arm around {hero}.
      “He died because he was very old, and not from anything you did.”
      + Then she told about the time he ate a whole birthday card.
  resolution:
    scene: { room: kitchen, pose: sit, mood: calm, prop: flower }
    simple: |
      {hero} taped the picture low, by Noodle’s spot.
      {they} saved the crusts for the birds now.
      + Breakfast was still a sad time.
      One fat bird gulped, just like Noodle.
    rich: |
      {hero} taped the picture down low, at just the height of a dog.
      The duck came out of the box and went to live on {their} pillow.
      Breakfast was still the hardest time, and {they} still did not eat crusts.
      + Some mornings {they} cried, and then {adult} sat a little closer.
      One day {they} put the crusts out on the sill instead.
      A fat brown bird came down and took one in a single gulp.
older:
  titles: ["{hero} and the Six-Inch Gap", "Not Just a Cat", "{hero} Leaves the Door Open"]
  slots: { adult: Mr. Farouk, feeling: grief, trouble: missing Biscuit, thought: I should have noticed sooner, step: talk about Biscuit }
  recap:
    premise: "Biscuit, the cat that {hero} had grown up with, had died."
    outcome: "{hero} talked about Biscuit, and {adult} said that loving that cat had been enough."
    role: "{their} teacher"
    slots: { step: share one memory }
  problem:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      {hero}’s cat, Biscuit, had died on Sunday.
      In {adult}’s class, {they} found cat fur on {their} sleeve.
      {they} just wanted to get through the day.
      + It was only ten.
    rich: |
      Biscuit had slept on {hero}’s homework for years, and on Sunday she had died.
      {hero} still left the bedroom door open six inches, the width of one cat.
      The plan for Tuesday was to tell no one and get through it.
      + It worked for two periods, mainly because nobody asked.
      Then, in {adult}’s history class, {they} looked down at {their} sleeve.
      There was one orange hair on it.
  setback:
    scene: { room: classroom, pose: sit, mood: sad }
    simple: |
      “It was just a cat,” {hero} told a friend.
      “Will you get a new one?” the friend asked.
      That made it so much worse.
      + She was not just a cat.
    rich: |
      “What’s wrong with you today?” whispered Ansel.
      “My cat died, but it’s whatever, it’s just a cat,” said {hero}.
      “Oh, okay, so are you getting a new one?”
      + He meant it kindly, and he was only going by what he had been told.
      {hero} shrugged, and felt as if {they} had sold Biscuit for a nickel.
      The map on the board began to swim.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s chest felt bruised.
      “{thought},” {they} thought.
      + {they} kept going over Biscuit’s last week.
    rich: |
      {hero}’s chest felt bruised, right on the spot where she used to sit.
      {they} went through Biscuit’s last week again, like a detective with one suspect.
      On Thursday the cat had left some food, and {hero} had thought nothing of it.
      “{thought},” {they} thought.
      + The vet had said otherwise, but the vet was not around at two in the morning.
      + {they} covered the orange hair with one hand, so that it would not blow away.
  attempt:
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      “She was not just a cat,” {hero} said.
      {they} told {adult} all about her.
      “You loved her well,” said {adult}.
      + The teacher still had his old dog’s tag.
    rich: |
      {hero} felt that {they} owed Biscuit a correction, and stayed after the bell.
      “She wasn’t just a cat,” {they} told Ansel and {adult}.
      {hero} told them how Biscuit stole socks, and then about not knowing she was sick.
      “Cats hide it, even from vets, and you did not fail her,” said {adult}.
      He took out his keys and showed {hero} a dog tag, worn almost smooth.
      + “Nine years ago, and I still save him the last bite,” he said.
  resolution:
    scene: { room: bedroom, pose: hold, mood: calm }
    simple: |
      Home was still too quiet for {hero}.
      Weeks later, {they} looked under the bed.
      + {they} laughed and cried at once.
      There lay nine socks that Biscuit had stolen.
    rich: |
      {adult} said the homework could wait, and Ansel asked to see a picture.
      Home was still too quiet, and {hero} did not want a new cat yet.
      + {hero} still saw Biscuit sometimes, until she turned back into a sweater.
      Weeks later, {they} reached behind the bed for a pen and felt something soft.
      It was a nest of nine socks, with a round dent in the middle.
      {they} laughed until {they} cried, and left it just as it was.
report:
  summaries:
    - "We read a story in which {hero} missed a made-up pet who had died. Pretending not to care hurt more, and remembering the pet with an adult helped."
    - "In today’s story, {hero} was sad about {trouble}, a made-up pet who died. An adult made clear that it was not {their} fault and that the sadness was worth taking seriously."
  questions:
    - "Why do you think {hero} pretended not to care in the story?"
    - "Is there an animal you miss? What is the funniest thing they did?"
    - "Which time of day do you think is hardest after a pet dies?"
    - "What would be a good way to remember an animal you love?"
  tips:
    - "Say “died” rather than “put to sleep” or “ran away,” and say plainly that it was not the child’s fault. Children often wonder without asking."
    - "After a pet dies, let a child help choose a goodbye, such as a drawing, a photo or a plant. Ask before clearing the pet’s things, and do not hurry to get another."
