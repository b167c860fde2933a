young:
  titles: ["{hero} and the Runaway Brain", "{hero} Counts to Ten", "Ten Buttons for {hero}"]
  slots: { adult: Mrs. Quill, feeling: restlessness, trouble: the counting job, thought: I never get to the end, step: count one button }
  recap:
    premise: "{hero} had ten buttons to glue, but {their} mind kept wandering off."
    outcome: "{hero} did one button, then one more, and got to ten."
    role: "{their} teacher"
    slots: { trouble: the button job, step: do just one button }
  problem:
    scene: { room: classroom, pose: sit, mood: calm, prop: basket }
    simple: |
      “Glue ten buttons, then paint,” said the teacher, {adult}.
      {hero} got as far as three.
      Then a squirrel went by with a bagel.
      + It was a whole bagel!
    rich: |
      “Glue ten buttons on your snake, and then you may paint,” said the teacher, {adult}.
      {hero} loved to paint, so {they} got right to work.
      {they} counted one button, two buttons, three.
      + Ten was not very far away at all.
      Then a squirrel went past the window, carrying a whole bagel.
      + Where did a squirrel get a bagel, and did he have to pay?
      When {hero} looked back down, the number was gone.
  setback:
    scene: { room: classroom, pose: sit, mood: frustrated, prop: paintbrush }
    simple: |
      {hero} began again, but a shoe squeaked.
      {they} began again, but glue is fun to peel.
      Now just one paint spot was left.
      + The page still had three buttons.
    rich: |
      {hero} started over, but someone’s shoe had a very good squeak.
      {they} started over again, but there was dry glue to peel off {their} thumb.
      + It came away in one piece, with a fingerprint in it.
      “Pay attention!” {they} told {themself}, and then wondered what you pay it with.
      By now, all the other chairs at the table were empty.
      + Everyone was wearing a smock and having a wonderful time.
      There was one easel left, and the snake still had three buttons.
  low_point:
    scene: { room: classroom, pose: think, mood: sad }
    simple: |
      {hero}’s head felt full of bees.
      “{thought},” {they} thought.
      + {they} had been trying the whole time.
    rich: |
      {hero}’s head buzzed like a jar full of bees.
      {their} whole body wanted to slide off the chair like a noodle.
      + Every single thing in the room was waving and calling, “Look at me!”
      “{thought},” {they} thought.
      + It probably looked as if {they} had not been trying.
      But {they} had tried so hard that {they} felt tired.
  attempt:
    scene: { room: classroom, pose: hold, mood: determined, prop: basket }
    simple: |
      My brain is like a puppy, {hero} thought.
      When it ran off, {they} said, “Come back.”
      {they} kept one finger on {their} spot.
      + Four, five, come back, six.
    rich: |
      {hero} thought that {their} brain was a lot like a puppy.
      You do not yell at a puppy, you just call it back.
      {they} turned {their} chair from the window and put a finger on button three.
      + That way, the finger could remember even if {they} forgot.
      “Four, five,” {they} counted, and off went the puppy after a sneeze.
      + It was halfway across the room before {they} noticed.
      “Here, brain,” {they} whispered, and it came back for six.
  resolution:
    scene: { room: classroom, pose: cheer, mood: happy, prop: paintbrush }
    simple: |
      {hero} had to call it back five times.
      But {they} got to ten!
      + {adult} held out a brush.
      {hero} painted a squirrel with a bagel.
    rich: |
      The puppy ran off five more times, and five times {hero} called it back.
      Then there was no more snake left, because that was ten.
      + {adult} counted along and shook {their} sticky hand.
      Painting time was nearly over, so it had to be a quick picture.
      Luckily, {hero} had seen something that no one else had seen.
      + It needed a lot of gray and one big brown circle.
      “Is that squirrel holding a bagel?” asked {adult}.
older:
  titles: ["{hero} and the Same Paragraph", "{hero}’s Later List", "Page 84 and {hero}"]
  slots: { adult: Uncle Teo, feeling: restlessness, trouble: the science reading, thought: My brain just won’t do this, step: read one short part }
  recap:
    premise: "{hero} had four pages of science to read, and kept drifting off on the first."
    outcome: "{hero} put the phone in another room and read one part, and then one more."
  problem:
    scene: { room: kitchen, pose: sit, mood: sleepy, prop: book }
    simple: |
      {hero} had four pages to read on rocks.
      “Then we’ll watch the game,” said {adult}.
      {hero} read the same line five times.
      + None of it went in.
    rich: |
      {hero} had four pages to read about rocks, and the game began at seven.
      “Finish up and we’ll watch it,” said {adult}, who was chopping onions.
      It should have been a twenty-minute job.
      + {they} had a sharp pencil, a snack and every intention of doing it.
      {their} eyes slid down page 84 and got to the bottom with nothing.
      + It was like riding a bus and missing the entire town.
      {they} had now read the same part five times.
  setback:
    scene: { room: kitchen, pose: sit, mood: frustrated, prop: book }
    simple: |
      {hero} picked up a phone to check one word.
      Half an hour went by.
      Now {they} knew a lot about goats.
      + The book was still on page one.
    rich: |
      {hero} picked up the phone, just to look up one word.
      The word led to a volcano, and the volcano led to an island.
      The island had goats on it that could climb trees.
      + At no point did it feel like deciding to stop working.
      When {they} looked up, the onions were soup and it was half past six.
      + {they} could have given a fairly good talk on goats.
      The book was still open to page 84.
  low_point:
    scene: { room: kitchen, pose: think, mood: sad }
    simple: |
      {hero} felt jumpy and worn out at once.
      “{thought},” {they} thought.
      + Even the fridge seemed loud.
    rich: |
      {hero} felt jumpy and worn out at the same time.
      The fridge hummed, the tap dripped, and a tag scratched {their} neck.
      + Everything came in at exactly the same volume, and the rocks were no louder than the rest.
      “{thought},” {they} thought.
      + {they} had spent an hour neither working nor having any fun.
      The words on the page had turned into gray gravel.
  attempt:
    scene: { room: kitchen, pose: hold, mood: determined, prop: letter }
    simple: |
      {hero} shut the phone in the bread box.
      Each stray thought went on a list called “Later.”
      Then {they} went back to the next line.
      + One short part got done, then two.
    rich: |
      {hero} shut the phone in the bread box and found an old envelope.
      The stray thoughts kept butting in as if they were scared of being lost.
      So {they} wrote “Later” at the top and gave each one a line.
      + The first entry was “Can goats get back down?”
      Then {they} read just one part and told {adult} what it said.
      + “Rocks melt?” said {adult}, putting down his spoon.
      {hero} still drifted off, but now the way back was shorter.
  resolution:
    scene: { room: living_room, pose: sit, mood: happy, prop: letter }
    simple: |
      {hero} missed the start of the game.
      But all four pages were done.
      + The list had nine things on it.
      At halftime, the bread box began to ring.
    rich: |
      {hero} shut the book at ten past seven and missed the first goal.
      But {they} could name three kinds of rock, and so could {adult}.
      + He claimed that his meatloaf belonged to the second kind.
      At halftime, {hero} took out the list, which had eleven things on it.
      Only two of them still seemed worth looking up.
      + {they} patted every pocket and then checked under the couch.
      Out in the kitchen, the bread box began to ring.
report:
  summaries:
    - "We read a story in which {hero}’s attention kept wandering away from {trouble}. Scolding did not bring it back, so {hero} found a friendlier way to return to the task."
    - "In today’s story, {hero} wanted to finish {trouble} but noticed everything else. {hero} removed one distraction and practiced coming back, a little at a time."
  questions:
    - "In the story, how did the hero get back on track after drifting off?"
    - "Where does your mind like to go when it wanders?"
    - "What can you do for ages without getting distracted?"
    - "Which spot at home makes it easiest to finish something?"
  tips:
    - "Break a task into short rounds with a chance to move in between, and let {hero} choose one distraction to put out of sight."
    - "Praise the return instead of pointing out the drift: “You got sidetracked and you brought yourself back.”"
